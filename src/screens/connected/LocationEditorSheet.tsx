import { useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Sheet from '../../components/common/Sheet';
import Spinner from '../../components/common/Spinner';
import LocationForm from '../../components/locations/editor/LocationForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useMapData } from '../../hooks/useMapData';
import { openSystemSettings } from '../../store/thunks/links';
import {
  createLocation,
  editLocation,
  getDeviceCountryCode,
  requestPosition,
} from '../../store/thunks/locations';
import type {
  Location,
  LocationInput,
  PositionError,
} from '../../types/location';

interface LocationEditorSheetProps {
  /** The location to rename or move. Without it, Save creates one. */
  location?: Location;
  /** The reason why the editor opens instead of the device's position being used. */
  positionError?: PositionError;
  onClose: () => void;
}

export default function LocationEditorSheet({
  location,
  positionError,
  onClose,
}: LocationEditorSheetProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mapData = useMapData();
  const [countryCode] = useState(() => dispatch(getDeviceCountryCode()));
  // State would render the sheet and the form again on the first keystroke.
  const isDirtyRef = useRef(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (isDirtyRef.current) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  function saveLocation(input: LocationInput): void {
    Keyboard.dismiss();
    dispatch(location ? editLocation(location, input) : createLocation(input));
    onClose();
  }

  return (
    <>
      <Sheet
        variant="form"
        title={t(`locations.editor.${location ? 'editTitle' : 'newTitle'}`)}
        onClose={requestClose}
      >
        {mapData ? (
          <LocationForm
            mapData={mapData}
            countryCode={countryCode}
            location={location}
            positionError={positionError}
            requestPosition={() => dispatch(requestPosition())}
            onOpenSettings={() => void dispatch(openSystemSettings())}
            onDirtyChange={isDirty => {
              isDirtyRef.current = isDirty;
            }}
            onSave={saveLocation}
          />
        ) : (
          <Spinner label={t('locations.map.loading')} />
        )}
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('locations.discard.title')}
          message={t('locations.discard.message')}
          confirmLabel={t('locations.discard.confirm')}
          cancelLabel={t('locations.discard.cancel')}
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
