import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import IconText from '../common/IconText';
import Touchable from '../common/Touchable';

interface BackToTodayButtonProps {
  onPress: () => void;
}

export default function BackToTodayButton({
  onPress,
}: BackToTodayButtonProps): JSX.Element {
  const { t } = useTranslation();
  const label = t('today.backToToday');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <IconText
        icon="arrow-u-left-top"
        text={label}
        variant="label"
        color="accent"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.gap,
    paddingHorizontal: 16,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.nightShade,
  },
});
