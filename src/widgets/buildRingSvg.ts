import { colors } from '../theme/colors';
import { getScoreColorName } from '../theme/scoreColor';
import { computeRingGeometry } from '../utils/ringGeometry';

const VIEW_BOX_SIZE = 100;
const STROKE_WIDTH = 9;

/** Returns the SVG document of a score ring. A null `score` draws only the track. */
export function buildRingSvg(score: number | null): string {
  const { path, length } = computeRingGeometry(VIEW_BOX_SIZE, STROKE_WIDTH);
  const track = `<path d="${path}" stroke="${colors.track}"/>`;
  const arc =
    score === null
      ? ''
      : `<path d="${path}" stroke="${colors[getScoreColorName(score)]}" stroke-dasharray="${(length * score) / 100} ${2 * length}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}" fill="none" stroke-width="${STROKE_WIDTH}" stroke-linecap="round">${track}${arc}</svg>`;
}
