import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoordinateError } from '../../../domain/locations/coordinateError';
import { formatCoordinateError } from '../../../domain/locations/formatCoordinateError';
import IconButton from '../../common/IconButton';
import FieldError from './FieldError';
import TextField from './TextField';

interface SearchFieldProps {
  value: string;
  error?: CoordinateError;
  onChange: (text: string) => void;
  onFocus: () => void;
  onSubmit?: () => void;
}

export default function SearchField({
  value,
  error,
  onChange,
  onFocus,
  onSubmit,
}: SearchFieldProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('locations.search.label')}
        placeholder={t('locations.search.placeholder')}
        icon="magnify"
        value={value}
        hasError={error !== undefined}
        returnKeyType="search"
        onChangeText={onChange}
        onFocus={onFocus}
        onSubmitEditing={onSubmit}
      >
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('locations.search.clear')}
            color="textCaption"
            background="transparent"
            onPress={() => onChange('')}
          />
        )}
      </TextField>
      {error && (
        <FieldError message={formatCoordinateError(t, error, 'pair')} />
      )}
    </>
  );
}
