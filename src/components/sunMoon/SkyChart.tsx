import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { listSolunarRanges } from '../../domain/astro/solunar';
import { convertTimeToX, listHourTicks } from '../../domain/chart/hourAxis';
import { HORIZON_Y, type SkyViewport } from '../../domain/sunMoon/skyGeometry';
import { spacing } from '../../theme/layout';
import { sunRowColors } from '../../theme/sunMoon';
import type { AdjacentAstroDays } from '../../types/astro';
import type { Location } from '../../types/location';
import type { LegalNights } from '../../types/score';
import type { TimeRange } from '../../types/time';
import AppText from '../common/AppText';
import SkyPlot from './SkyPlot';
import SolunarMark from './SolunarMark';

const CARD_BORDER_WIDTH = 1;
const TICK_STEP_HOURS = 3;
const TICK_WIDTH = 32;

interface SkyChartProps {
  location: Location;
  days: AdjacentAstroDays;
  legalNights: LegalNights;
  /** Renders what depends on the current time, so that a minute tick does not redraw the chart. */
  renderOverlay: (viewport: SkyViewport) => ReactNode;
}

/** Fills the width of a card without padding. */
export default function SkyChart({
  location,
  days,
  legalNights,
  renderOverlay,
}: SkyChartProps): JSX.Element {
  const { t } = useTranslation();
  const width =
    useWindowDimensions().width - 2 * (spacing.screen + CARD_BORDER_WIDTH);
  const { range } = days.current;
  const { major, minor } = listSolunarRanges(days);
  const nights = [legalNights.morning, legalNights.evening].filter(
    night => night !== null,
  );
  const ticks = listHourTicks(location.timeZone, range, TICK_STEP_HOURS).filter(
    ({ time }) => time > range.start,
  );

  function getSpanStyle({ start, end }: TimeRange): ViewStyle {
    const left = convertTimeToX(start, range, width);
    return {
      position: 'absolute',
      left,
      width: convertTimeToX(end, range, width) - left,
    };
  }

  return (
    <View>
      <View accessible role="img" aria-label={t('sunMoon.chartLabel')}>
        <SkyPlot observer={location} range={range} width={width} />
        {nights.map(night => (
          <View key={night.start} style={[styles.night, getSpanStyle(night)]} />
        ))}
        <View style={styles.marks}>
          {major.map(period => (
            <SolunarMark
              key={period.start}
              kind="major"
              style={getSpanStyle(period)}
            />
          ))}
          {minor.map(period => (
            <SolunarMark
              key={period.start}
              kind="minor"
              style={getSpanStyle(period)}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {ticks.map(({ time, label }) => (
            <AppText
              key={time}
              variant="caption"
              color="textCaption"
              align="center"
              style={[
                styles.tick,
                { left: convertTimeToX(time, range, width) },
              ]}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
      {renderOverlay({ observer: location, range, width })}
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
  axis: { height: 28, justifyContent: 'center' },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
});
