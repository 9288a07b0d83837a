import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDeferredLocations } from '../../hooks/useDeferredLocations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccess } from '../../store/selectors/access';
import { selectVisibleLocation } from '../../store/selectors/selection';
import { updateSelection } from '../../store/slices/selection';
import LocationListItem from './LocationListItem';

interface LocationSwitcherSheetProps {
  onClose: () => void;
}

export default function LocationSwitcherSheet({
  onClose,
}: LocationSwitcherSheetProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { locations } = useAppSelector(selectAccess);
  const renderedLocations = useDeferredLocations(locations);
  const visibleLocation = useAppSelector(selectVisibleLocation);

  function showLocation(locationId: string): void {
    dispatch(updateSelection({ locationId }));
    onClose();
  }

  function openLocations(): void {
    onClose();
    navigation.navigate('Locations');
  }

  return (
    <Sheet title={t('common.screen.locations')} onClose={onClose}>
      {renderedLocations.map(location => (
        <LocationListItem
          key={location.id}
          location={location}
          isLocked={false}
          isSelected={location.id === visibleLocation.id}
          onPress={() => showLocation(location.id)}
        />
      ))}
      <Button
        label={t('locations.list.manage')}
        variant="outline"
        icon="map-marker-multiple-outline"
        onPress={openLocations}
      />
    </Sheet>
  );
}
