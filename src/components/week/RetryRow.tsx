import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { CELL_HEIGHT, CELL_RADIUS } from './compareLayout';

interface RetryRowProps {
  locationName: string;
  onRetry: () => void;
}

/** Replaces the cells of a location that has no score for any date. */
export default function RetryRow({
  locationName,
  onRetry,
}: RetryRowProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${locationName}, ${t('weather.needsData')}, ${t('common.retry')}`}
      onPress={onRetry}
      style={styles.row}
    >
      <AppText variant="secondary" color="textCaption" style={styles.text}>
        {t('weather.needsData')}
      </AppText>
      <Icon name="refresh" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CELL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.shade,
  },
  text: { flex: 1 },
});
