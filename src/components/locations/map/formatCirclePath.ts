import type { Circle } from '../../../types/map';

/** Returns one path for all of `circles`, because each SVG element is a native view. */
export function formatCirclePath(circles: readonly Circle[]): string {
  return circles.map(formatCircle).join('');
}

function formatCircle({ x, y, radius }: Circle): string {
  const radiusText = radius.toFixed(1);
  const arc = `a${radiusText} ${radiusText} 0 1 0`;
  const diameter = 2 * Number(radiusText);
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${diameter} 0${arc} ${-diameter} 0`;
}
