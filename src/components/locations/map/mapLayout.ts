import { sizes } from '../../../theme/layout';
import type { Rectangle, Size } from '../../../types/map';

/** The distance of the controls and the caption from the edge of the map, and between controls. */
export const MAP_PADDING = 8;
const PIN_SIZE: Size = { width: 28, height: 36 };

const CONTROL_COUNT = 3;

export const CONTROLS_SIZE: Size = {
  width: sizes.touchTarget + MAP_PADDING,
  height: CONTROL_COUNT * (sizes.touchTarget + MAP_PADDING),
};

/** Returns the areas of the pin, the controls and the caption, which labels avoid. */
export function listObstacles(map: Size, captionHeight: number): Rectangle[] {
  return [
    {
      ...PIN_SIZE,
      x: (map.width - PIN_SIZE.width) / 2,
      y: map.height / 2 - PIN_SIZE.height,
      // The narrow tip is left out, so that a town under the pin keeps its label.
      height: PIN_SIZE.height - 12,
    },
    {
      ...CONTROLS_SIZE,
      x: map.width - CONTROLS_SIZE.width,
      y: map.height - CONTROLS_SIZE.height,
    },
    {
      x: 0,
      y: map.height - MAP_PADDING - captionHeight,
      // The caption's own width changes with each drag, which would lay out the labels twice.
      width: map.width,
      height: captionHeight,
    },
  ];
}
