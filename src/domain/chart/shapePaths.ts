// Each SVG element is a native view, so the shapes of one layer share a path.
import type { PlotBar, PlotSpan } from './plotArea';

const BAR_CORNER_RADIUS = 1.5;

/** Returns SVG path data with one horizontal line at `y` per entry of `spans`. */
export function buildLinesPath(spans: readonly PlotSpan[], y: number): string {
  return spans.map(({ x, width }) => `M${x} ${y}h${width}`).join('');
}

function buildBarPath({ x, y, width, height }: PlotBar): string {
  const radius = Math.min(BAR_CORNER_RADIUS, width / 2);
  const right = x + width;
  return [
    `M${x} ${y + height}`,
    `V${y + radius}`,
    `Q${x} ${y} ${x + radius} ${y}`,
    `H${right - radius}`,
    `Q${right} ${y} ${right} ${y + radius}`,
    `V${y + height}Z`,
  ].join('');
}

/** Returns SVG path data for `bars`, with rounded top corners. */
export function buildBarsPath(bars: readonly PlotBar[]): string {
  return bars.map(buildBarPath).join('');
}
