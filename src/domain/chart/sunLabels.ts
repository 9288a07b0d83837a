import type { AstroDay } from '../../types/astro';
import { clampValue } from '../../utils/math';
import { convertTimeToX, type TimeAxis } from './hourAxis';
import type { PlotSpan } from './plotArea';

/** Fits an icon and HH:MM at the largest font scale. */
const LABEL_WIDTH = 76;

interface SunLabel extends PlotSpan {
  event: 'sunrise' | 'sunset';
  time: number;
}

/** Centres each label on its time, but within its side of solar noon, so the two never overlap. */
export function listSunLabels(astro: AstroDay, axis: TimeAxis): SunLabel[] {
  const noonX = convertTimeToX(astro.solarNoon, axis);
  const sides = [
    { event: 'sunrise', left: 0, right: noonX },
    { event: 'sunset', left: noonX, right: axis.width },
  ] as const;
  return sides.flatMap(({ event, left, right }) => {
    const time = astro[event];
    if (time === null) {
      return [];
    }
    const centredX = convertTimeToX(time, axis) - LABEL_WIDTH / 2;
    const x = clampValue(centredX, left, right - LABEL_WIDTH);
    return [{ event, time, x, width: LABEL_WIDTH }];
  });
}
