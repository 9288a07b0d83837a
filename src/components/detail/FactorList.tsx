import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatFactorValue } from '../../domain/format/formatFactor';
import { formatHourBand } from '../../domain/format/formatScoreHour';
import { formatClockTime } from '../../domain/format/formatTime';
import { BASE_SCORE } from '../../domain/scoring/hourlyScore';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { ScoreHour } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import { interpolateClamped } from '../../utils/math';
import AppText from '../common/AppText';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import FactorRow from './FactorRow';
import { getHourColorName } from './hourColor';

interface FactorListProps {
  hour: ScoreHour;
  timeZone: string;
  windUnit: WindUnit;
}

/** The sum that leads from `BASE_SCORE` to the score of `hour`. */
export default memo(function FactorList({
  hour,
  timeZone,
  windUnit,
}: FactorListProps): JSX.Element {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const maxBarWidth = interpolateClamped(windowWidth, [320, 390], [18, 40]);
  const time = formatClockTime(timeZone, hour.time);
  const baseTitle = t('detail.factors.baseScore');
  const totalTitle = t('detail.factors.total', { time });
  const formatOptions = { scoreId: hour.speciesId, timeZone, windUnit };
  return (
    <Section title={t('detail.factors.title', { time })}>
      <ListCard>
        <View
          accessible
          aria-label={`${baseTitle}, ${BASE_SCORE}`}
          style={styles.sumRow}
        >
          <AppText color="textSubtle">{baseTitle}</AppText>
          <AppText variant="subtitle" color="textSubtle">
            {BASE_SCORE}
          </AppText>
        </View>
        {hour.factors.map(factor => (
          <FactorRow
            key={factor.key}
            factorKey={factor.key}
            value={formatFactorValue(t, factor, formatOptions)}
            points={factor.points}
            maxBarWidth={maxBarWidth}
          />
        ))}
        <View
          accessible
          aria-label={`${totalTitle}, ${hour.score}, ${formatHourBand(t, hour)}`}
          style={[styles.sumRow, styles.totalRow]}
        >
          <AppText variant="headline">{totalTitle}</AppText>
          <AppText variant="number" color={getHourColorName(hour)}>
            {hour.score}
          </AppText>
        </View>
      </ListCard>
    </Section>
  );
});

const styles = StyleSheet.create({
  sumRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  totalRow: { backgroundColor: colors.surfaceRaised },
});
