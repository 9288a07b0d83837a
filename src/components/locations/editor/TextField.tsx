import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { colors } from '../../../theme/colors';
import { radii, sizes } from '../../../theme/layout';
import { fonts, MAX_FONT_SCALE, typography } from '../../../theme/typography';
import AppText from '../../common/AppText';
import Icon, { type IconName } from '../../common/Icon';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Replaces the caption above the field. Only screen readers then read `label`. */
  icon?: IconName;
  hasError: boolean;
  onFocus?: () => void;
  /** A trailing control. */
  children?: ReactNode;
}

export default function TextField({
  label,
  icon,
  hasError,
  onFocus,
  children,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={styles.field}>
      {!icon && (
        <AppText aria-hidden variant="caption" color="textCaption">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={22} color="textCaption" />}
        <BottomSheetTextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textCaption}
          returnKeyType="done"
          selectionColor={colors.accent}
          style={styles.input}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 3 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    paddingRight: 8,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
