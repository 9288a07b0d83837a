import { memo, type JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getCanvasBounds } from '../../../domain/map/buildViewport';
import {
  LABEL_FONT_SIZE,
  MAJOR_LABEL_FONT_SIZE,
} from '../../../domain/map/layOutLabels';
import { colors } from '../../../theme/colors';
import type { Size, Viewport } from '../../../types/map';
import { formatCirclePath } from './formatCirclePath';
import MapLabel from './MapLabel';
import MapTerrain from './MapTerrain';

interface MapCanvasProps {
  viewport: Viewport;
  size: Size;
}

/** The part of the map that moves with a gesture. */
function MapCanvas({ viewport, size }: MapCanvasProps): JSX.Element {
  const { x, y, width, height } = getCanvasBounds(size);
  const dots = viewport.labels.map(({ dot, isMajor }) => ({
    ...dot,
    radius: isMajor ? 3.5 : 2.5,
  }));
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
      <MapTerrain tiles={viewport.tiles} builtUpAreas={viewport.builtUpAreas} />
      {dots.length > 0 && (
        <Path d={formatCirclePath(dots)} fill={colors.textSubtle} />
      )}
      {viewport.labels.map((label, index) => (
        <MapLabel
          key={index}
          text={label.name}
          origin={label.textOrigin}
          textAnchor={label.textAnchor}
          fontSize={label.isMajor ? MAJOR_LABEL_FONT_SIZE : LABEL_FONT_SIZE}
          color={label.isMajor ? 'text' : 'textSubtle'}
        />
      ))}
    </Svg>
  );
}

export default memo(MapCanvas);
