import type { AstroDay } from '../../types/astro';

/**
 * Returns the SVG path of the unlit part of a disc of `radius` around the origin, as seen from the
 * northern hemisphere: down along the dark limb, then up along the terminator, which is half an ellipse.
 */
export function buildMoonShadowPath(
  { moonPhase, illumination }: Pick<AstroDay, 'moonPhase' | 'illumination'>,
  radius: number,
): string {
  const isWaxing = moonPhase < 0.5;
  const isGibbous = illumination > 0.5;
  const terminatorRadius = (radius * Math.abs(2 * illumination - 1)).toFixed(1);
  const limbSweepFlag = isWaxing ? 0 : 1;
  const terminatorSweepFlag = isWaxing === isGibbous ? 1 : 0;
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${limbSweepFlag} 0 ${radius}`,
    `A ${terminatorRadius} ${radius} 0 0 ${terminatorSweepFlag} 0 ${-radius}`,
    'Z',
  ].join(' ');
}
