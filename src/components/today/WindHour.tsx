import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeSunAltitude } from '../../domain/astro/sky';
import { formatClockTime } from '../../domain/format/formatTime';
import { formatShortTemperature } from '../../domain/format/formatWeather';
import {
  formatSpeedAndDirection,
  formatSpeedValue,
} from '../../domain/format/formatWindValues';
import { getWeatherCondition } from '../../domain/weather/weatherCondition';
import { colors } from '../../theme/colors';
import type { Location } from '../../types/location';
import type { HourlyWeather } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import WeatherIcon from '../common/WeatherIcon';
import WindArrow from './WindArrow';

/** Six times fit side by side on a 320 pt screen up to this font scale. */
const MAX_TIME_SCALE = 1.15;

interface WindHourProps {
  hour: HourlyWeather;
  isInWindow: boolean;
  location: Location;
  windUnit: WindUnit;
}

export default function WindHour({
  hour,
  isInWindow,
  location,
  windUnit,
}: WindHourProps): JSX.Element {
  const { t } = useTranslation();
  const time = formatClockTime(location.timeZone, hour.time);
  const temperature = formatShortTemperature(t, hour.tempC);
  const condition = getWeatherCondition(hour);
  const labelParts = [
    time,
    formatSpeedAndDirection(t, hour, windUnit),
    temperature,
    ...(condition ? [t(`weather.condition.${condition}`)] : []),
  ];
  return (
    <View
      accessible
      aria-label={labelParts.join(', ')}
      style={[styles.column, isInWindow && styles.highlighted]}
    >
      <AppText
        variant="caption"
        color={isInWindow ? 'accent' : 'textCaption'}
        maxFontSizeMultiplier={MAX_TIME_SCALE}
      >
        {time}
      </AppText>
      <WeatherIcon
        condition={condition}
        isNight={computeSunAltitude(location, hour.time) < 0}
      />
      <AppText variant="headline">{temperature}</AppText>
      <View style={styles.wind}>
        <WindArrow windDirDeg={hour.windDirDeg} />
        <AppText variant="secondary" color="textSubtle">
          {formatSpeedValue(t, hour.windKmh, windUnit)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: 10,
  },
  highlighted: { backgroundColor: colors.surfaceRaised },
  wind: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
  },
});
