import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_NAME_LENGTH,
  type NameError,
} from '../../../domain/locations/parseLocationName';
import FieldError from './FieldError';
import TextField from './TextField';

interface NameFieldProps {
  value: string;
  error?: NameError;
  /** Typing replaces a proposed name instead of extending it. */
  isProposed: boolean;
  onChange: (text: string) => void;
  onFocus: () => void;
}

export default function NameField({
  value,
  error,
  isProposed,
  onChange,
  onFocus,
}: NameFieldProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('locations.editor.name')}
        value={value}
        hasError={error !== undefined}
        autoCapitalize="words"
        selectTextOnFocus={isProposed}
        onChangeText={onChange}
        onFocus={onFocus}
      />
      {error && (
        <FieldError
          message={t(`locations.error.name.${error}`, {
            maxLength: MAX_NAME_LENGTH,
          })}
        />
      )}
    </>
  );
}
