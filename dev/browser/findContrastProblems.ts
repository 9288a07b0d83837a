import type { Page } from 'playwright-core';
import {
  listTextLines,
  omitCoveredLines,
  sampleTextPixels,
  type Pixel,
  type TextSample,
} from './sampleTextPixels';

const MIN_CONTRAST_RATIO = 4.5;
/** A star or a grid line behind a text does not make it unreadable. */
const IGNORED_PIXEL_FRACTION = 0.1;
const TRANSPARENT_TEXT_STYLE = `
  * { -webkit-text-fill-color: transparent !important }
  text, tspan { fill: transparent !important }`;

/** Relative luminance as WCAG 2.2 defines it. */
function computeLuminance(pixel: Pixel): number {
  const [red = 0, green = 0, blue = 0] = pixel
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio({ pixels }: TextSample): number {
  const ratios = pixels
    .map(({ foreground, background }) => {
      const ratio =
        (computeLuminance(foreground) + 0.05) /
        (computeLuminance(background) + 0.05);
      return Math.max(ratio, 1 / ratio);
    })
    .sort((first, second) => first - second);
  return ratios[Math.floor(IGNORED_PIXEL_FRACTION * ratios.length)] ?? Infinity;
}

/** Describes each text in the viewport whose contrast with the pixels behind it is below 4.5:1. */
export async function findContrastProblems(page: Page): Promise<string[]> {
  const png = await page.screenshot({
    scale: 'css',
    style: TRANSPARENT_TEXT_STYLE,
  });
  const image = await page.evaluateHandle(
    bytes => createImageBitmap(new Blob([bytes])),
    new Uint8Array(png),
  );
  const lines = await page.evaluateHandle(listTextLines);
  const uncoveredLines = await lines.evaluateHandle(omitCoveredLines);
  const samples = await uncoveredLines.evaluate(sampleTextPixels, image);
  return samples
    .map(sample => ({ text: sample.text, ratio: computeContrastRatio(sample) }))
    .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)
    .map(
      ({ text, ratio }) => `"${text}" has a contrast of ${ratio.toFixed(2)}:1`,
    );
}
