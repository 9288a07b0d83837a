import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import Touchable from '../../components/common/Touchable';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectAccess } from '../../store/selectors/access';
import { updateSelection } from '../../store/slices/selection';

interface LocationSwitcherSheetProps {
  onClose: () => void;
}

export default function LocationSwitcherSheet({
  onClose,
}: LocationSwitcherSheetProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locations } = useAppSelector(selectAccess);

  function showLocation(locationId: string): void {
    dispatch(updateSelection({ locationId }));
    onClose();
  }

  return (
    <Sheet title={t('common.screen.locations')} onClose={onClose}>
      {locations.map(({ id, name }) => (
        <Touchable key={id} onPress={() => showLocation(id)}>
          <ListRow icon="map-marker-outline" title={name} />
        </Touchable>
      ))}
    </Sheet>
  );
}
