import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimeRange } from '../../domain/format/formatTime';
import { formatShortTemperature } from '../../domain/format/formatWeather';
import { formatSpeedAndDirection } from '../../domain/format/formatWindValues';
import type { SitWeather } from '../../domain/today/sitWeather';
import { describeWindowTiming } from '../../domain/today/windowTiming';
import type { SitWindow } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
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

/** In a compact layout the card has the full width, so the timing shares the weather's line. */
export default function WindowDetails({
  window,
  weather,
  isHighlighted,
  now,
  timeZone,
  windUnit,
}: WindowDetailsProps): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const timingText = describeWindowTiming(t, window, now);
  const isOver = window.end <= now;
  const timing = timingText !== null && (
    <AppText
      variant={isHighlighted ? 'label' : 'secondary'}
      color={isHighlighted ? 'accent' : 'textCaption'}
    >
      {timingText}
    </AppText>
  );
  return (
    <>
      <AppText
        variant="number"
        color={isOver ? 'textCaption' : 'text'}
        style={styles.timeRange}
      >
        {formatTimeRange(timeZone, window)}
      </AppText>
      <View style={[styles.weather, isCompact && styles.wrapping]}>
        <WindArrow windDirDeg={weather.windDirDeg} />
        <AppText
          variant="secondary"
          color={isOver ? 'textCaption' : 'textSubtle'}
          style={isCompact ? styles.growing : styles.shrinking}
        >
          {`${formatSpeedAndDirection(t, weather, windUnit)} · ${formatShortTemperature(t, weather.tempC)}`}
        </AppText>
        {isCompact && timing}
      </View>
      {!isCompact && timing}
      <WindowNotes window={window} timeZone={timeZone} />
    </>
  );
}

const styles = StyleSheet.create({
  // At a screen width of 360 the text fills the card, so it may extend into the padding instead of wrapping.
  timeRange: { marginRight: -8 },
  weather: { flexDirection: 'row', alignItems: 'center', columnGap: 5 },
  wrapping: { flexWrap: 'wrap', rowGap: 3 },
  // With both, Yoga gives the text a flex basis of 0, and the row never wraps.
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
});
