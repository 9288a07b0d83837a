import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNightBoundary } from '../../domain/format/formatScoreHour';
import { formatWeatherSummary } from '../../domain/format/formatWeather';
import { MAX_CHART_FONT_SCALE } from '../../theme/chart';
import type { HourlyWeather, ScoreHour } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';

interface HourCaptionProps {
  hour: ScoreHour;
  weather: HourlyWeather;
  timeZone: string;
  windUnit: WindUnit;
}

/** Always one line, so the chart below it does not move during a drag. */
export default function HourCaption({
  hour,
  weather,
  timeZone,
  windUnit,
}: HourCaptionProps): JSX.Element {
  const { t } = useTranslation();
  const nightBoundary = formatNightBoundary(t, timeZone, hour);
  return (
    <AppText
      variant="caption"
      color={nightBoundary === null ? 'textCaption' : 'info'}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={styles.caption}
    >
      {nightBoundary ?? formatWeatherSummary(t, weather, windUnit)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {
    marginTop: -6,
    marginBottom: 6,
    marginHorizontal: 8,
    pointerEvents: 'none',
  },
});
