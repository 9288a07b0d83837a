import type {
  Point,
  Rectangle,
  Size,
  TownLabel,
  TownRecord,
} from '../../types/map';
import { decodeName } from './townEncoding';

type LabelLayout = Pick<TownLabel, 'bounds' | 'textOrigin' | 'textAnchor'>;

export const LABEL_FONT_SIZE = 12;
export const MAJOR_LABEL_FONT_SIZE = 14;

/** The distance from the centre of a dot to its text. */
const LABEL_OFFSET = 7;
const MAX_LABEL_COUNT = 22;
const MAJOR_LABEL_COUNT = 3;
const MIN_MAJOR_POPULATION = 10000;
const LABEL_HEIGHT = 22;
/** Upper estimates of the mean advance in Barlow SemiBold, in em. */
const WIDE_LETTER_WIDTH = 0.82;
const NARROW_LETTER_WIDTH = 0.35;
const LETTER_WIDTH = 0.58;

/**
 * Labels the towns in the order of `candidates`, right of the dot if possible. A label is left out
 * if it would cross the edge of `size`, an obstacle or an earlier label.
 */
export function layOutLabels(
  candidates: readonly { town: TownRecord; dot: Point }[],
  size: Size,
  obstacles: readonly Rectangle[],
): TownLabel[] {
  const labels: TownLabel[] = [];
  const occupied = [...obstacles];
  const isFree = (bounds: Rectangle): boolean =>
    !occupied.some(other => haveOverlap(bounds, other));
  for (const { town, dot } of candidates) {
    // Each layout contains the dot, so a covered dot needs no name and no layouts.
    const dotBounds = { x: dot.x, y: dot.y, width: 0, height: 0 };
    if (!isFree(dotBounds)) {
      continue;
    }
    const name = decodeName(town);
    const isMajor =
      labels.length < MAJOR_LABEL_COUNT &&
      town.population >= MIN_MAJOR_POPULATION;
    const fontSize = isMajor ? MAJOR_LABEL_FONT_SIZE : LABEL_FONT_SIZE;
    const textWidth = estimateTextWidth(name) * fontSize;
    const layout = listLabelLayouts(dot, textWidth).find(
      ({ bounds }) => isInside(bounds, size) && isFree(bounds),
    );
    if (layout) {
      labels.push({ name, dot, isMajor, ...layout });
      occupied.push(layout.bounds);
    }
    if (labels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return labels;
}

export function haveOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function estimateTextWidth(text: string): number {
  const wideCount = text.match(/[mwæœ]/gi)?.length ?? 0;
  const narrowCount = text.match(/[fijlrt ']/g)?.length ?? 0;
  return (
    wideCount * WIDE_LETTER_WIDTH +
    narrowCount * NARROW_LETTER_WIDTH +
    (text.length - wideCount - narrowCount) * LETTER_WIDTH
  );
}

/** Returns the layouts right of, left of, above and below the dot. */
function listLabelLayouts({ x, y }: Point, textWidth: number): LabelLayout[] {
  const width = textWidth + 2 * LABEL_OFFSET;
  const height = LABEL_HEIGHT;
  const stackedHeight = height + LABEL_OFFSET;
  return [
    {
      bounds: { x: x - LABEL_OFFSET, y: y - height / 2, width, height },
      textOrigin: { x: x + LABEL_OFFSET, y },
      textAnchor: 'start',
    },
    {
      bounds: { x: x + LABEL_OFFSET - width, y: y - height / 2, width, height },
      textOrigin: { x: x - LABEL_OFFSET, y },
      textAnchor: 'end',
    },
    {
      bounds: { x: x - width / 2, y: y - height, width, height: stackedHeight },
      textOrigin: { x, y: y - height / 2 },
      textAnchor: 'middle',
    },
    {
      bounds: {
        x: x - width / 2,
        y: y - LABEL_OFFSET,
        width,
        height: stackedHeight,
      },
      textOrigin: { x, y: y + height / 2 },
      textAnchor: 'middle',
    },
  ];
}

function isInside({ x, y, width, height }: Rectangle, size: Size): boolean {
  return (
    x >= 0 && y >= 0 && x + width <= size.width && y + height <= size.height
  );
}
