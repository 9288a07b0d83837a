import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatHourLabel } from '../../domain/chart/hourAxis';
import { formatClockTime } from '../../domain/format/formatTime';
import { colors } from '../../theme/colors';
import type { MoonlightHour } from '../../types/score';
import { MS_PER_HOUR } from '../../utils/calendar';
import { isInRange } from '../../utils/timeRange';
import AppText from '../common/AppText';

/** The screen width that each hour label needs. With less, only every second bar has a label. */
const SCREEN_WIDTH_PER_LABEL = 29;

interface MoonlightBarsProps {
  hours: readonly MoonlightHour[];
  timeZone: string;
  now: number;
}

export default function MoonlightBars({
  hours,
  timeZone,
  now,
}: MoonlightBarsProps): JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const labelStep = hours.length * SCREEN_WIDTH_PER_LABEL > width ? 2 : 1;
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
      {hours.map(({ time, brightness }, index) => {
        const isCurrent = isInRange(now, {
          start: time,
          end: time + MS_PER_HOUR,
        });
        return (
          <View key={time} style={styles.column}>
            <View style={[styles.track, isCurrent && styles.currentTrack]}>
              <View style={[styles.bar, { height: `${brightness * 100}%` }]} />
            </View>
            {index % labelStep === 0 && (
              <AppText
                variant="caption"
                color={isCurrent ? 'accent' : 'textCaption'}
                align="center"
                allowFontScaling={false}
                style={styles.label}
              >
                {formatHourLabel(timeZone, time)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, marginTop: 2 },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  track: {
    alignSelf: 'stretch',
    height: 42,
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.nightShade,
    overflow: 'hidden',
  },
  currentTrack: { borderWidth: 1, borderColor: colors.accent },
  bar: { backgroundColor: colors.moon, opacity: 0.85 },
  label: { width: 20 },
});
