import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatHourBand,
  formatNightBoundary,
} from '../../domain/format/formatScoreHour';
import { formatClockTime } from '../../domain/format/formatTime';
import { formatWeatherSummary } from '../../domain/format/formatWeather';
import type { HourlyWeather, ScoreHour } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import { getHourColorName } from './hourColor';

interface HourValuesProps {
  hour: ScoreHour;
  weather: HourlyWeather;
  timeZone: string;
  windUnit: WindUnit;
}

/** Has the same height for each hour, so the chart below it does not move during a drag. */
export default function HourValues({
  hour,
  weather,
  timeZone,
  windUnit,
}: HourValuesProps): JSX.Element {
  const { t } = useTranslation();
  const nightBoundary = formatNightBoundary(t, timeZone, hour);
  return (
    <View accessible style={styles.values}>
      <View style={styles.scoreRow}>
        <AppText variant="number" allowFontScaling={false}>
          {formatClockTime(timeZone, hour.time)}
        </AppText>
        <AppText
          variant="number"
          allowFontScaling={false}
          color={getHourColorName(hour)}
        >
          {hour.score}
        </AppText>
        <Badge label={formatHourBand(t, hour)} />
      </View>
      <AppText
        variant="caption"
        color={nightBoundary === null ? 'textCaption' : 'info'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {nightBoundary ?? formatWeatherSummary(t, weather, windUnit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flex: 1 },
  scoreRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
