import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeAxis } from '../../domain/chart/hourAxis';
import { listSunLabels } from '../../domain/chart/sunLabels';
import { formatClockTime } from '../../domain/format/formatTime';
import type { AstroDay } from '../../types/astro';
import IconText from '../common/IconText';
import { PLOT_INSETS } from './chartLayout';

const ICONS = {
  sunrise: 'weather-sunset-up',
  sunset: 'weather-sunset-down',
} as const;

interface SunTimeLabelsProps {
  astro: AstroDay;
  axis: TimeAxis;
  timeZone: string;
}

export default memo(function SunTimeLabels({
  astro,
  axis,
  timeZone,
}: SunTimeLabelsProps): JSX.Element | null {
  const { t } = useTranslation();
  const labels = listSunLabels(astro, axis);
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {labels.map(({ event, time, x, width }) => {
        const clockTime = formatClockTime(timeZone, time);
        return (
          <View
            key={event}
            accessible
            aria-label={t(`detail.chart.${event}`, { time: clockTime })}
            style={[styles.label, { left: x, width }]}
          >
            <IconText
              icon={ICONS[event]}
              text={clockTime}
              color="textSubtle"
              iconColor="sun"
            />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: 22, marginLeft: PLOT_INSETS.left, justifyContent: 'center' },
  label: { position: 'absolute', alignItems: 'center' },
});
