import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { listSolunarRanges } from '../../domain/astro/solunar';
import { convertToSpans, type PlotSpan } from '../../domain/chart/plotArea';
import { listLegalNights } from '../../domain/scoring/legalNight';
import { HORIZON_Y, type SkyViewport } from '../../domain/sunMoon/skyGeometry';
import { sunRowColors } from '../../theme/sunMoon';
import type { AdjacentAstroDays } from '../../types/astro';
import type { Location } from '../../types/location';
import type { LegalNights } from '../../types/score';
import HourAxisLabels from '../common/HourAxisLabels';
import { useCardInnerWidth } from '../common/useCardInnerWidth';
import SkyPlot from './SkyPlot';
import SolunarMark from './SolunarMark';

const AXIS_HEIGHT = 28;
const SOLUNAR_KINDS = ['major', 'minor'] as const;

interface SkyChartProps {
  location: Location;
  days: AdjacentAstroDays;
  legalNights: LegalNights;
  /** Renders what depends on the current time, so that a minute tick does not redraw the chart. */
  renderOverlay: (viewport: SkyViewport) => ReactNode;
}

function getSpanStyle({ x, width }: PlotSpan): ViewStyle {
  return { position: 'absolute', left: x, width };
}

/** Fills the width of a card without padding. */
export default function SkyChart({
  location,
  days,
  legalNights,
  renderOverlay,
}: SkyChartProps): JSX.Element {
  const { t } = useTranslation();
  const width = useCardInnerWidth();
  const viewport = { observer: location, range: days.current.range, width };
  const solunarRanges = listSolunarRanges(days);
  return (
    <View>
      <View accessible role="img" aria-label={t('sunMoon.chartLabel')}>
        <SkyPlot {...viewport} />
        {convertToSpans(listLegalNights(legalNights), viewport).map(span => (
          <View key={span.x} style={[styles.night, getSpanStyle(span)]} />
        ))}
        <View style={styles.marks}>
          {SOLUNAR_KINDS.map(kind =>
            convertToSpans(solunarRanges[kind], viewport).map(span => (
              <SolunarMark
                key={span.x}
                kind={kind}
                style={getSpanStyle(span)}
              />
            )),
          )}
        </View>
        <View aria-hidden style={styles.axis}>
          <HourAxisLabels
            axis={viewport}
            timeZone={location.timeZone}
            y={AXIS_HEIGHT / 2 - 1}
            isMidnightHidden
          />
        </View>
      </View>
      {renderOverlay(viewport)}
    </View>
  );
}

const styles = StyleSheet.create({
  night: {
    top: HORIZON_Y - 1,
    height: 3,
    backgroundColor: sunRowColors.legalNight,
  },
  marks: { height: 16, marginTop: 4, justifyContent: 'center' },
  axis: { height: AXIS_HEIGHT },
});
