import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import { getScoreFill } from '../../theme/scoreFill';
import { fonts } from '../../theme/typography';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { CELL_HEIGHT, CELL_RADIUS, MAX_CELL_FONT_SCALE } from './compareLayout';

interface ScoreCellProps {
  /** Names the cell's row and column for a screen reader. */
  name: string;
  /** Null when the date needs weather data. */
  score: number | null;
  isHighest: boolean;
  onPress: () => void;
}

function getBackgroundColor(score: number | null, isHighest: boolean): string {
  if (score === null) {
    return colors.shade;
  }
  return isHighest ? colors[getScoreColorName(score)] : getScoreFill(score);
}

export default function ScoreCell({
  name,
  score,
  isHighest,
  onPress,
}: ScoreCellProps): JSX.Element {
  const { t } = useTranslation();
  const label = `${name}, ${formatScoreLabel(t, score)}`;
  return (
    <Touchable
      aria-label={isHighest ? `${label}, ${t('week.compare.highest')}` : label}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: getBackgroundColor(score, isHighest) },
      ]}
    >
      {isHighest && <Icon name="star" size={11} color="background" />}
      <AppText
        variant="headline"
        color={isHighest ? 'background' : 'text'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.score}
      >
        {score ?? '–'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Aligning to the bottom keeps the scores of a row on one baseline, with or without a star.
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
    borderRadius: CELL_RADIUS,
  },
  score: { marginTop: -3, fontFamily: fonts.condensed },
});
