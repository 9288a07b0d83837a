import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatHourBand,
  formatScoreHourLabel,
} from '../../domain/format/formatScoreHour';
import { formatClockTime } from '../../domain/format/formatTime';
import type { ScoreHour } from '../../types/score';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Stepper from '../common/Stepper';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { getHourColorName } from './hourColor';

/** The largest font scale at which the values fit between the buttons on a 320 pt screen. */
const MAX_DIGIT_SCALE = 1.25;

interface HourStepperProps {
  hour: ScoreHour;
  hourCount: number;
  selectedIndex: number;
  timeZone: string;
  onSelect: (hourIndex: number) => void;
}

/** The time, score and band of the selected hour, between the buttons that change it. */
export default function HourStepper({
  hour,
  hourCount,
  selectedIndex,
  timeZone,
  onSelect,
}: HourStepperProps): JSX.Element {
  const { t } = useTranslation();
  const variant = useIsCompactLayout() ? 'subtitle' : 'number';
  return (
    <View style={styles.container}>
      <Stepper
        variant="sequence"
        value={selectedIndex}
        valueText={formatScoreHourLabel(t, timeZone, hour)}
        range={{ min: 0, max: hourCount - 1, step: 1 }}
        onChange={onSelect}
        decrementLabel={t('detail.chart.previousHour')}
        incrementLabel={t('detail.chart.nextHour')}
      >
        <View accessible style={styles.values}>
          <AppText variant={variant} maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
            {formatClockTime(timeZone, hour.time)}
          </AppText>
          <AppText
            variant={variant}
            maxFontSizeMultiplier={MAX_DIGIT_SCALE}
            color={getHourColorName(hour)}
          >
            {hour.score}
          </AppText>
          <Badge label={formatHourBand(t, hour)} />
        </View>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 8 },
  values: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
