import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScoreChartGeometry } from '../../domain/chart/scoreChart';
import { colors } from '../../theme/colors';
import AppText from '../common/AppText';

const ENTRIES = [
  { layer: 'windowSpans', labelKey: 'detail.chart.windows' },
  { layer: 'precipitationBars', labelKey: 'detail.factorName.precipitation' },
  { layer: 'legalNightSpans', labelKey: 'detail.factorName.legalNight' },
] as const;

interface ChartLegendProps {
  geometry: ScoreChartGeometry;
}

/** Names only the layers that the chart contains. */
export default memo(function ChartLegend({
  geometry,
}: ChartLegendProps): JSX.Element {
  const { t } = useTranslation();
  const entries = ENTRIES.filter(({ layer }) => geometry[layer].length > 0);
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ layer, labelKey }) => (
        <View key={layer} style={styles.entry}>
          <View style={[styles.swatch, styles[layer]]} />
          <AppText variant="caption" color="textCaption">
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    paddingHorizontal: 6,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 6 },
  swatch: { width: 11, height: 11, borderRadius: 3, borderWidth: 1 },
  windowSpans: {
    backgroundColor: colors.highlight,
    borderColor: colors.accent,
  },
  precipitationBars: {
    width: 6,
    borderRadius: 1.5,
    borderWidth: 0,
    backgroundColor: colors.info,
  },
  legalNightSpans: {
    backgroundColor: colors.nightShade,
    borderColor: colors.info,
  },
});
