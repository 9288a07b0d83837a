import { useCallback, useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DraftAction } from '../../../domain/locations/locationDraft';
import { selectImmediateErrors } from '../../../domain/locations/validateDraft';
import { searchTowns } from '../../../domain/map/searchTowns';
import { spacing } from '../../../theme/layout';
import type {
  Location,
  LocationInput,
  PositionError,
  PositionResult,
} from '../../../types/location';
import type { MapData, Town } from '../../../types/map';
import Button from '../../common/Button';
import PinMap from '../map/PinMap';
import CoordinateFields from './CoordinateFields';
import NameField from './NameField';
import PositionErrorNotice from './PositionErrorNotice';
import SearchField from './SearchField';
import TownResults from './TownResults';
import { useDevicePosition } from './useDevicePosition';
import { useLocationDraft } from './useLocationDraft';
import { useSectionScroll } from './useSectionScroll';

interface LocationFormProps {
  mapData: MapData;
  /** The country that the map shows until there is a position. */
  countryCode: string;
  location?: Location;
  positionError?: PositionError;
  requestPosition: () => Promise<PositionResult>;
  onOpenSettings: () => void;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (input: LocationInput) => void;
}

export default function LocationForm({
  mapData,
  countryCode,
  location,
  positionError,
  requestPosition,
  onOpenSettings,
  onDirtyChange,
  onSave,
}: LocationFormProps): JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { draft, dispatch, position, name, isTownQuery, errors, isDirty } =
    useLocationDraft(mapData, countryCode, location);
  const { scrollRef, recordLayout, revealSection } = useSectionScroll();
  const { cancelRequest, ...devicePosition } = useDevicePosition({
    initialError: positionError,
    requestPosition,
    onPosition: coordinates =>
      dispatch({ type: 'choosePosition', position: coordinates }),
  });
  // `saved` disables Save, which stays on screen while the sheet closes.
  const [status, setStatus] = useState<'editing' | 'refused' | 'saved'>(
    'editing',
  );
  const visibleErrors =
    status === 'refused' ? errors : selectImmediateErrors(errors);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function changePosition(action: DraftAction): void {
    cancelRequest();
    dispatch(action);
  }

  // A stable function keeps the previous results from rendering again on each keystroke.
  const chooseTown = useCallback(
    (town: Town) => {
      Keyboard.dismiss();
      cancelRequest();
      dispatch({ type: 'choosePosition', position: town });
    },
    [cancelRequest, dispatch],
  );

  function chooseFirstTown(): void {
    const [town] = searchTowns(mapData, draft.query, draft.camera);
    if (town) {
      chooseTown(town);
    }
  }

  function submitForm(): void {
    if (position && !errors.query && !errors.name) {
      setStatus('saved');
      onSave({ ...position, name: name.trim() });
    } else {
      setStatus('refused');
      const invalidField = position ? 'name' : 'coordinates';
      revealSection(errors.query ? 'search' : invalidField);
    }
  }

  return (
    <View style={[styles.form, { paddingBottom: insets.bottom }]}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={event => recordLayout('viewport', event)}
      >
        {devicePosition.error && (
          <PositionErrorNotice
            error={devicePosition.error}
            onOpenSettings={onOpenSettings}
          />
        )}
        <View onLayout={event => recordLayout('search', event)}>
          <SearchField
            value={draft.query}
            error={visibleErrors.query}
            onChange={text => changePosition({ type: 'changeQuery', text })}
            onFocus={() => revealSection('search')}
            onSubmit={isTownQuery ? chooseFirstTown : undefined}
          />
        </View>
        {isTownQuery ? (
          <TownResults
            mapData={mapData}
            query={draft.query}
            center={draft.camera}
            onSelect={chooseTown}
          />
        ) : (
          <>
            <PinMap
              mapData={mapData}
              camera={draft.camera}
              hasPosition={position !== null}
              isLocating={devicePosition.isLocating}
              onCameraChange={camera =>
                changePosition({ type: 'moveCamera', camera })
              }
              onLocate={() => void devicePosition.startRequest()}
            />
            <View onLayout={event => recordLayout('coordinates', event)}>
              <CoordinateFields
                values={draft.fields}
                errors={visibleErrors}
                onChange={(axis, text) =>
                  changePosition({ type: 'changeField', axis, text })
                }
                onFocus={() => revealSection('coordinates')}
              />
            </View>
            <View onLayout={event => recordLayout('name', event)}>
              <NameField
                value={name}
                error={position ? visibleErrors.name : undefined}
                isProposed={draft.typedName === null}
                onChange={text => dispatch({ type: 'changeName', text })}
                onFocus={() => revealSection('name')}
              />
            </View>
          </>
        )}
      </ScrollView>
      {!isTownQuery && (
        <Button
          label={t('locations.editor.save')}
          isDisabled={status === 'saved'}
          style={styles.saveButton}
          onPress={submitForm}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingBottom: 8,
  },
  saveButton: {
    marginHorizontal: spacing.screen,
    marginTop: 6,
    marginBottom: spacing.gap,
  },
});
