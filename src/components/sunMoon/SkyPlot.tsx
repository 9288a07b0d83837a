import { memo, type JSX } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import {
  buildSkyPath,
  HORIZON_Y,
  PLOT_HEIGHT,
  sampleSkyPoints,
  type SkyViewport,
} from '../../domain/sunMoon/skyGeometry';
import { colors } from '../../theme/colors';
import SkyBackground from './SkyBackground';

/** The paths of the sun and the moon, dimmed below the horizon. */
export default memo(function SkyPlot(viewport: SkyViewport): JSX.Element {
  const { width } = viewport;
  const sunPoints = sampleSkyPoints('sun', viewport);
  const moonPoints = sampleSkyPoints('moon', viewport);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <SkyBackground sunPoints={sunPoints} width={width} />
      <Path
        d={buildSkyPath(moonPoints)}
        fill="none"
        stroke={colors.moon}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
      <Path
        d={buildSkyPath(sunPoints)}
        fill="none"
        stroke={colors.sun}
        strokeWidth={2.5}
      />
      <Rect
        transform={`translate(0 ${HORIZON_Y})`}
        width={width}
        height={PLOT_HEIGHT - HORIZON_Y}
        fill={colors.surface}
        fillOpacity={0.7}
      />
      <Line
        x1={0}
        x2={width}
        y1={HORIZON_Y}
        y2={HORIZON_Y}
        stroke={colors.textCaption}
        strokeOpacity={0.6}
      />
    </Svg>
  );
});
