import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHourLabel } from '../../domain/chart/hourAxis';
import { formatClockTime } from '../../domain/format/formatTime';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { MoonlightHour } from '../../types/score';
import { MS_PER_HOUR } from '../../utils/calendar';
import { isInRange } from '../../utils/timeRange';
import ChartLabel from '../common/ChartLabel';
import { useCardInnerWidth } from '../common/useCardInnerWidth';
import { useChartFontScale } from '../common/useChartFontScale';

const TRACK_HEIGHT = 42;
const BAR_GAP = 3;
/** An hour label and the space to the next one, at a font scale of 1. */
const MIN_LABEL_WIDTH = 20;

interface MoonlightBarsProps {
  hours: readonly MoonlightHour[];
  timeZone: string;
  now: number;
}

/** Fills the width of a card. */
export default function MoonlightBars({
  hours,
  timeZone,
  now,
}: MoonlightBarsProps): JSX.Element {
  const { t } = useTranslation();
  const rowWidth = useCardInnerWidth() - 2 * spacing.card;
  const fontScale = useChartFontScale();
  const hourWidth = (rowWidth + BAR_GAP) / hours.length;
  const labelStep = Math.ceil((MIN_LABEL_WIDTH * fontScale) / hourWidth);
  const currentHour = hours.find(({ time }) =>
    isInRange(now, { start: time, end: time + MS_PER_HOUR }),
  );
  const levelChanges = hours
    .filter((hour, index) => hour.level !== hours[index - 1]?.level)
    .map(({ level, time }) =>
      t('detail.nightSit.moonlightFrom', {
        level: t(`detail.nightSit.moonlight.${level}`),
        time: formatClockTime(timeZone, time),
      }),
    );
  return (
    <View
      accessible
      role="img"
      aria-label={levelChanges.join(', ')}
      style={styles.row}
    >
      {hours.map(({ time, brightness }) => (
        <View
          key={time}
          style={[
            styles.track,
            { width: hourWidth - BAR_GAP },
            time === currentHour?.time && styles.currentTrack,
          ]}
        >
          {brightness > 0 && (
            <View style={[styles.bar, { height: `${brightness * 100}%` }]} />
          )}
        </View>
      ))}
      {hours.map(
        ({ time }, index) =>
          index % labelStep === 0 && (
            <ChartLabel
              key={time}
              text={formatHourLabel(timeZone, time)}
              x={(index + 0.5) * hourWidth - BAR_GAP / 2}
              y={TRACK_HEIGHT + 12}
              color={time === currentHour?.time ? 'accent' : 'textCaption'}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BAR_GAP, marginTop: 2, paddingBottom: 21 },
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.nightShade,
    overflow: 'hidden',
  },
  currentTrack: { borderWidth: 1, borderColor: colors.accent },
  bar: { backgroundColor: colors.moon, opacity: 0.85 },
});
