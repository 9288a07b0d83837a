import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSpeedAndDirection } from '../../domain/format/formatWindValues';
import { getWeatherHoursInRange } from '../../domain/scoring/weatherHours';
import {
  describeGusts,
  describeScentDrift,
  describeWindChange,
} from '../../domain/today/describeWind';
import {
  listSurroundingHours,
  summarizeSitWeather,
} from '../../domain/today/sitWeather';
import { spacing } from '../../theme/layout';
import type { Location } from '../../types/location';
import type { HourlyWeather, SitWindow } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import IconText from '../common/IconText';
import WindCompass from './WindCompass';
import WindHour from './WindHour';

interface WindCardProps {
  window: SitWindow;
  allHours: readonly HourlyWeather[];
  location: Location;
  windUnit: WindUnit;
}

export default memo(function WindCard({
  window,
  allHours,
  location,
  windUnit,
}: WindCardProps): JSX.Element {
  const { t } = useTranslation();
  const weather = summarizeSitWeather(allHours, window);
  const windowHours = getWeatherHoursInRange(allHours, window);
  const gustsText = describeGusts(t, weather, windUnit);
  const windChangeText = describeWindChange(t, weather);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <WindCompass weather={weather} />
        <View accessible style={styles.texts}>
          <AppText variant="number">
            {formatSpeedAndDirection(t, weather, windUnit)}
          </AppText>
          <AppText variant="secondary" color="textSubtle">
            {describeScentDrift(t, weather)}
          </AppText>
          {gustsText !== null && (
            <AppText variant="secondary" color="textSubtle">
              {gustsText}
            </AppText>
          )}
        </View>
      </View>
      {windChangeText !== null && (
        <IconText
          icon="autorenew"
          text={windChangeText}
          variant="secondary"
          color="scoreFair"
        />
      )}
      <Divider />
      <View style={styles.hours}>
        {listSurroundingHours(allHours, window).map(hour => (
          <WindHour
            key={hour.time}
            hour={hour}
            isInWindow={windowHours.includes(hour)}
            location={location}
            windUnit={windUnit}
          />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flex: 1, gap: 1 },
  hours: {
    flexDirection: 'row',
    gap: 2,
    marginHorizontal: -6,
    marginVertical: -4,
  },
});
