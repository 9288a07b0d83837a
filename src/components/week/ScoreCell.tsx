import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import { getScoreFill } from '../../theme/scoreFill';
import { fonts } from '../../theme/typography';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import {
  CELL_HEIGHT,
  CELL_RADIUS,
  gridStyles,
  MAX_CELL_FONT_SCALE,
} from './compareLayout';

const MARK_SIZE = 11;

interface ScoreCellProps {
  /** The screen-reader text. */
  label: string;
  /** Null when the date needs weather data. */
  score: number | null;
  isHighest: boolean;
  isUnsafe: boolean;
  onPress: () => void;
}

function getBackgroundColor(score: number | null, isHighest: boolean): string {
  if (score === null) {
    return colors.shade;
  }
  return isHighest ? colors[getScoreColorName(score)] : getScoreFill(score);
}

export default function ScoreCell({
  label,
  score,
  isHighest,
  isUnsafe,
  onPress,
}: ScoreCellProps): JSX.Element {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        gridStyles.column,
        styles.cell,
        { backgroundColor: getBackgroundColor(score, isHighest) },
      ]}
    >
      {(isHighest || isUnsafe) && (
        <View style={styles.marks}>
          {isHighest && (
            <Icon name="star" size={MARK_SIZE} color="background" />
          )}
          {isUnsafe && (
            <Icon
              name="alert"
              size={MARK_SIZE}
              color={isHighest ? 'background' : 'error'}
            />
          )}
        </View>
      )}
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
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
  },
  marks: { position: 'absolute', top: 2, flexDirection: 'row' },
  // With large text, "100" is as wide as the narrowest cell. The margin keeps it on one line.
  score: { fontFamily: fonts.condensed, marginHorizontal: -2 },
});
