import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/format/formatNumber';
import { formatTimeRange } from '../../domain/format/formatTime';
import { formatSpeedAndDirection } from '../../domain/format/formatWindValues';
import type { SitWeather } from '../../domain/today/sitWeather';
import { describeWindowTiming } from '../../domain/today/windowTiming';
import type { SitWindow } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import WindowNotes from '../common/WindowNotes';
import WindArrow from './WindArrow';

interface WindowDetailsProps {
  window: SitWindow;
  weather: SitWeather;
  isHighlighted: boolean;
  now: number;
  timeZone: string;
  windUnit: WindUnit;
}

export default function WindowDetails({
  window,
  weather,
  isHighlighted,
  now,
  timeZone,
  windUnit,
}: WindowDetailsProps): JSX.Element {
  const { t } = useTranslation();
  const timing = describeWindowTiming(t, window, now);
  const isOver = window.end <= now;
  return (
    <>
      <AppText
        variant="number"
        color={isOver ? 'textCaption' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatTimeRange(timeZone, window)}
      </AppText>
      <View style={styles.weather}>
        <WindArrow windDirDeg={weather.windDirDeg} />
        <AppText
          variant="secondary"
          color={isOver ? 'textCaption' : 'textSubtle'}
          style={styles.weatherText}
        >
          {`${formatSpeedAndDirection(t, weather, windUnit)} · ${formatNumber(t, weather.tempC)}°`}
        </AppText>
      </View>
      {timing !== null && (
        <AppText
          variant={isHighlighted ? 'label' : 'secondary'}
          color={isHighlighted ? 'accent' : 'textCaption'}
        >
          {timing}
        </AppText>
      )}
      <WindowNotes window={window} timeZone={timeZone} />
    </>
  );
}

const styles = StyleSheet.create({
  weather: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  weatherText: { flex: 1 },
});
