import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSignedNumber } from '../../domain/format/formatNumber';
import { FACTOR_RANGES } from '../../domain/scoring/factorRanges';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import ListCard from '../common/ListCard';

const AXIS_MIN = Math.min(...FACTOR_RANGES.map(({ min }) => min));
const AXIS_MAX = Math.max(...FACTOR_RANGES.map(({ max }) => max));

/** The points that each factor can add or subtract, as bars on a common axis. */
export default function FactorRangeList(): JSX.Element {
  const { t } = useTranslation();
  return (
    <ListCard>
      {FACTOR_RANGES.map(({ key, min, max }) => (
        <View key={key} accessible style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="headline">
              {t(`detail.factorName.${key}`)}
            </AppText>
            <AppText variant="label" color="textSubtle">
              {t('about.score.range', {
                min: formatSignedNumber(t, min),
                max: formatSignedNumber(t, max),
              })}
            </AppText>
          </View>
          <View style={styles.axis}>
            <View style={{ flex: min - AXIS_MIN }} />
            <View style={[styles.negativeBar, { flex: Math.abs(min) }]} />
            <View style={[styles.positiveBar, { flex: max }]} />
            <View style={{ flex: AXIS_MAX - max }} />
          </View>
          <AppText variant="secondary" color="textSubtle">
            {t(`about.score.factor.${key}`)}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.card, paddingVertical: 12 },
  titles: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  axis: {
    height: 6,
    flexDirection: 'row',
    gap: 1,
    borderRadius: 3,
    backgroundColor: colors.background,
  },
  negativeBar: { borderRadius: 3, backgroundColor: colors.scorePoor },
  positiveBar: { borderRadius: 3, backgroundColor: colors.scoreGood },
});
