/** The ring is open at the bottom and spans three quarters of a circle. */
const ARC_RADIANS = 1.5 * Math.PI;

interface RingGeometry {
  /** SVG path data, clockwise from the lower left. */
  path: string;
  length: number;
}

/** Returns the arc of a score ring whose stroke fits a square of `size`. */
export function computeRingGeometry(
  size: number,
  strokeWidth: number,
): RingGeometry {
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const offset = radius * Math.SQRT1_2;
  return {
    path: `M${center - offset} ${center + offset}A${radius} ${radius} 0 1 1 ${center + offset} ${center + offset}`,
    length: radius * ARC_RADIANS,
  };
}
