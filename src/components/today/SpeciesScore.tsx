import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScoreColorName } from '../../theme/scoreColor';
import type { DayScore } from '../../types/score';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import DayBars from './DayBars';

interface SpeciesScoreProps {
  dayScore: DayScore;
}

/** The trailing part of a species row. A compact layout has the bars below the score. */
export default function SpeciesScore({
  dayScore: { hours, score },
}: SpeciesScoreProps): JSX.Element {
  const isCompact = useIsCompactLayout();
  const barsAndScore = (
    <>
      <DayBars hours={hours} width={isCompact ? 48 : 72} />
      <AppText
        variant="number"
        color={getScoreColorName(score)}
        align="right"
        style={styles.score}
      >
        {score}
      </AppText>
    </>
  );
  return (
    <>
      {isCompact ? (
        <View style={styles.column}>{barsAndScore}</View>
      ) : (
        barsAndScore
      )}
      <Icon
        name="chevron-right"
        size={22}
        color="textCaption"
        style={styles.chevron}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  score: { minWidth: 48 },
  chevron: { marginRight: -6 },
});
