import type { Page } from 'playwright-core';
import { WEEK_DAY_COUNT } from '../../src/domain/access';
import { sizes } from '../../src/theme/layout';
import {
  measureControls,
  measureWords,
  type ControlLayout,
  type WordLayout,
} from './measureLayout';

/** A word's box is taller than its glyphs, so the boxes of adjacent lines may overlap by this fraction. */
const MAX_VERTICAL_OVERLAP = 0.6;

function isTooSmall({ width, height, groupSize }: ControlLayout): boolean {
  // The cells of a week share one row, so only their height can reach the target size.
  const size = groupSize === WEEK_DAY_COUNT ? height : Math.min(width, height);
  return Math.round(size) < sizes.touchTarget;
}

function doWordsOverlap(first: WordLayout, second: WordLayout): boolean {
  const overlapWidth =
    Math.min(first.box.right, second.box.right) -
    Math.max(first.box.left, second.box.left);
  const overlapHeight =
    Math.min(first.box.bottom, second.box.bottom) -
    Math.max(first.box.top, second.box.top);
  const minHeight = Math.min(first.box.height, second.box.height);
  return (
    first.nodeIndex < second.nodeIndex &&
    first.layerIndex === second.layerIndex &&
    overlapWidth > 1 &&
    overlapHeight > MAX_VERTICAL_OVERLAP * minHeight
  );
}

/** Describes each unnamed or small control, and each clipped, broken or overlapping word. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  const controls = await page.evaluate(measureControls);
  const words = await page.evaluate(measureWords);
  return [
    ...controls
      .filter(({ name }) => !/\p{L}/u.test(name))
      .map(({ name }) => `The control "${name}" has no name in words`),
    ...controls
      .filter(isTooSmall)
      .map(({ name, width, height }) => `"${name}" is ${width} × ${height} pt`),
    ...words
      .filter(word => word.isClipped)
      .map(({ text }) => `"${text}" is clipped`),
    ...words
      .filter(word => word.isBroken)
      .map(({ text }) => `"${text}" breaks across lines`),
    ...words.flatMap(first =>
      words
        .filter(second => doWordsOverlap(first, second))
        .map(second => `"${first.text}" overlaps "${second.text}"`),
    ),
  ];
}
