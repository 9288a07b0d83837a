import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getScoreColorName } from '../../theme/scoreColor';
import type { DayScore } from '../../types/score';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { useUiServices } from '../common/UiServicesContext';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import DayBars from './DayBars';

interface SpeciesScoreProps {
  dayScore: DayScore | undefined;
  isLoading: boolean;
}

/** The trailing part of a species row. */
export default function SpeciesScore({
  dayScore,
  isLoading,
}: SpeciesScoreProps): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  const isCompact = useIsCompactLayout();
  if (dayScore) {
    return (
      <View style={styles.row}>
        <View style={isCompact ? styles.column : styles.row}>
          <DayBars hours={dayScore.hours} width={isCompact ? 48 : 72} />
          <AppText
            variant="number"
            color={getScoreColorName(dayScore.score)}
            align="right"
            style={styles.score}
          >
            {dayScore.score}
          </AppText>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="textCaption" />
        </View>
      </View>
    );
  }
  if (isLoading) {
    return (
      <Skeleton>
        <View style={styles.row}>
          {!isCompact && <View style={styles.barsBlock} />}
          <View style={styles.scoreBlock} />
        </View>
      </Skeleton>
    );
  }
  if (isCompact) {
    return <Icon name="cloud-off-outline" size={20} color="textCaption" />;
  }
  return (
    <AppText
      variant="caption"
      color="textCaption"
      align="right"
      style={styles.missing}
    >
      {t('weather.needsData')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  score: { minWidth: 48 },
  chevron: { marginRight: -6 },
  barsBlock: { width: 72, height: 24, borderRadius: 8 },
  scoreBlock: { width: 40, height: 24, marginLeft: 12, borderRadius: 8 },
  missing: { maxWidth: '36%' },
});
