import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import LocationMenuSheet from '../../components/locations/LocationMenuSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccessibleLocation } from '../../store/selectors/access';
import { setDefaultLocation } from '../../store/slices/locations';
import { deleteLocation } from '../../store/thunks/locations';
import type { Location } from '../../types/location';
import LocationEditorSheet from './LocationEditorSheet';

interface LocationActionsProps {
  location: Location;
  onClose: () => void;
}

/** The menu of one location, and the sheet that its chosen item leads to. */
export default function LocationActions({
  location,
  onClose,
}: LocationActionsProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isLastLocation = useAppSelector(state => state.locations.length === 1);
  const isLocked = useAppSelector(
    state => !selectAccessibleLocation(state, location.id),
  );
  const [step, setStep] = useState<'menu' | 'edit' | 'delete'>('menu');

  function setAsDefault(): void {
    onClose();
    if (isLocked) {
      navigation.navigate('Paywall', {
        intent: { type: 'setDefaultLocation', locationId: location.id },
      });
    } else {
      dispatch(setDefaultLocation(location.id));
    }
  }

  function confirmDeletion(): void {
    onClose();
    void dispatch(deleteLocation(location.id));
  }

  switch (step) {
    case 'menu':
      return (
        <LocationMenuSheet
          location={location}
          isLastLocation={isLastLocation}
          onEdit={() => setStep('edit')}
          onSetDefault={setAsDefault}
          onDelete={() => setStep('delete')}
          onClose={onClose}
        />
      );
    case 'edit':
      return <LocationEditorSheet location={location} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmSheet
          title={t('locations.deletion.title', { name: location.name })}
          message={t(
            `locations.deletion.${location.isDefault ? 'defaultMessage' : 'message'}`,
          )}
          confirmLabel={t('locations.deletion.confirm')}
          cancelLabel={t('common.cancel')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={onClose}
        />
      );
  }
}
