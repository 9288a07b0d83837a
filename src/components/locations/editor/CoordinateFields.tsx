import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Axis } from '../../../domain/locations/coordinateError';
import { formatCoordinateError } from '../../../domain/locations/formatCoordinateError';
import type { DraftErrors } from '../../../domain/locations/validateDraft';
import type { Translate } from '../../../types/translate';
import FieldError from './FieldError';
import TextField from './TextField';

const AXES = ['lat', 'lon'] as const;

// The numeric keypads lack the minus sign, the comma or the hemisphere letters.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface CoordinateFieldsProps {
  values: Record<Axis, string>;
  errors: DraftErrors;
  onChange: (axis: Axis, text: string) => void;
  onFocus: () => void;
}

export default function CoordinateFields({
  values,
  errors,
  onChange,
  onFocus,
}: CoordinateFieldsProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        {AXES.map(axis => (
          <View key={axis} style={styles.column}>
            <TextField
              label={t(`locations.editor.${axis}`)}
              value={values[axis]}
              hasError={errors[axis] !== undefined}
              keyboardType={KEYBOARD_TYPE}
              onChangeText={text => onChange(axis, text)}
              onFocus={onFocus}
            />
          </View>
        ))}
      </View>
      {listMessages(t, errors).map((message, index) => (
        <FieldError key={index} message={message} />
      ))}
    </>
  );
}

function listMessages(t: Translate, errors: DraftErrors): string[] {
  if (AXES.every(axis => errors[axis]?.kind === 'empty')) {
    return [t('locations.error.noPosition')];
  }
  return AXES.flatMap(axis => {
    const error = errors[axis];
    return error ? [formatCoordinateError(t, error, axis)] : [];
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
