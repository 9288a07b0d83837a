import { memo, type JSX } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { getCanvasBounds } from '../../../domain/map/buildViewport';
import {
  LABEL_FONT_SIZE,
  MAJOR_LABEL_FONT_SIZE,
} from '../../../domain/map/layOutLabels';
import { colors } from '../../../theme/colors';
import type { Size, Viewport } from '../../../types/map';
import MapLabel from './MapLabel';
import MapTerrain from './MapTerrain';

interface MapCanvasProps {
  viewport: Viewport;
  size: Size;
}

/** The part of the map that moves with a gesture. */
function MapCanvas({ viewport, size }: MapCanvasProps): JSX.Element {
  const { x, y, width, height } = getCanvasBounds(size);
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
      <MapTerrain tiles={viewport.tiles} builtUpAreas={viewport.builtUpAreas} />
      {viewport.labels.map((label, index) => (
        <G key={index}>
          <Circle
            cx={label.dot.x}
            cy={label.dot.y}
            r={label.isMajor ? 3.5 : 2.5}
            fill={label.isMajor ? colors.text : colors.textCaption}
          />
          <MapLabel
            text={label.town.name}
            origin={label.textOrigin}
            textAnchor={label.textAnchor}
            fontSize={label.isMajor ? MAJOR_LABEL_FONT_SIZE : LABEL_FONT_SIZE}
            color={label.isMajor ? 'text' : 'textSubtle'}
          />
        </G>
      ))}
    </Svg>
  );
}

export default memo(MapCanvas);
