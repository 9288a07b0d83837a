import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import Notice from '../components/common/Notice';
import ScreenLayout from '../components/common/ScreenLayout';
import StackHeader from '../components/common/StackHeader';
import { MAX_LOCATION_COUNT } from '../domain/locations/limits';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useDeferredLocations } from '../hooks/useDeferredLocations';
import type { RootScreenProps } from '../navigation/routes';
import { navigateToToday } from '../navigation/useAppNavigation';
import { selectAccess } from '../store/selectors/access';
import { updateSelection } from '../store/slices/selection';
import type { Location } from '../types/location';
import LocationActions from './connected/LocationActions';
import LocationEditorSheet from './connected/LocationEditorSheet';
import LocationListItem from './connected/LocationListItem';

export default function LocationsScreen({
  navigation,
  route,
}: RootScreenProps<'Locations'>): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locations = useAppSelector(state => state.locations);
  const renderedLocations = useDeferredLocations(locations);
  const access = useAppSelector(selectAccess);
  const [menuLocation, setMenuLocation] = useState<Location | null>(null);

  function isLocked(location: Location): boolean {
    return !access.locations.includes(location);
  }

  function openLocation(location: Location): void {
    if (isLocked(location)) {
      navigation.navigate('Paywall');
    } else {
      dispatch(updateSelection({ locationId: location.id, date: null }));
      navigateToToday(navigation);
    }
  }

  function openEditor(): void {
    if (access.isPremium) {
      navigation.setParams({ isAdding: true });
    } else {
      navigation.navigate('Paywall', { intent: { type: 'addLocation' } });
    }
  }

  const header = (
    <StackHeader
      title={t('common.screen.locations')}
      onBack={() => navigation.goBack()}
    />
  );
  const footer =
    locations.length < MAX_LOCATION_COUNT ? (
      <Button
        label={t('locations.list.add')}
        icon="plus"
        onPress={openEditor}
      />
    ) : (
      <Notice
        icon="information-outline"
        message={t('locations.list.limit', { maxCount: MAX_LOCATION_COUNT })}
      />
    );

  return (
    <ScreenLayout header={header} footer={footer}>
      {renderedLocations.map(location => (
        <LocationListItem
          key={location.id}
          location={location}
          isLocked={isLocked(location)}
          onPress={() => openLocation(location)}
        >
          <IconButton
            icon="dots-vertical"
            label={t('locations.menu.open', { name: location.name })}
            color="textSubtle"
            background="transparent"
            onPress={() => setMenuLocation(location)}
          />
        </LocationListItem>
      ))}
      {!access.isPremium && (
        <Notice
          icon="lock-outline"
          message={t(
            `locations.list.${locations.some(isLocked) ? 'premiumEnded' : 'freeTier'}`,
          )}
        />
      )}
      {menuLocation && (
        <LocationActions
          location={menuLocation}
          onClose={() => setMenuLocation(null)}
        />
      )}
      {route.params?.isAdding && (
        <LocationEditorSheet
          onClose={() => navigation.setParams({ isAdding: false })}
        />
      )}
    </ScreenLayout>
  );
}
