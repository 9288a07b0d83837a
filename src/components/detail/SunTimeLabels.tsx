import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeAxis } from '../../domain/chart/hourAxis';
import { listSunLabels } from '../../domain/chart/sunLabels';
import { formatClockTime } from '../../domain/format/formatTime';
import { MAX_CHART_FONT_SCALE } from '../../theme/chart';
import type { AstroDay } from '../../types/astro';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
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
            <Icon name={ICONS[event]} size={15} color="sun" />
            <AppText
              variant="caption"
              color="textSubtle"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            >
              {clockTime}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: 22, marginLeft: PLOT_INSETS.left, justifyContent: 'center' },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
