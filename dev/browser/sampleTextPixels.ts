// These functions run in the page, so each uses nothing from this module's scope.

/** Red, green and blue, 0–255. */
export type Pixel = number[];

interface TextLine {
  element: Element;
  box: DOMRect;
  text: string;
  color: string;
}

export interface TextSample {
  text: string;
  /** The colours along the horizontal centre line of one line of text. */
  pixels: { foreground: Pixel; background: Pixel }[];
}

/** Returns each line of HTML, SVG and input text that is visible and not disabled. */
export function listTextLines(): TextLine[] {
  const nodeLines = Array.from(document.querySelectorAll('body *'))
    .flatMap(element =>
      Array.from(element.childNodes, node => ({ element, node })),
    )
    .filter(({ node }) => node instanceof Text)
    .flatMap(({ element, node }) => {
      const range = document.createRange();
      range.selectNode(node);
      const style = getComputedStyle(element);
      return Array.from(range.getClientRects(), box => ({
        element,
        box,
        text: range.toString(),
        color: element instanceof SVGElement ? style.fill : style.color,
      }));
    });
  const inputLines = Array.from(
    document.querySelectorAll<HTMLInputElement>('input:not([role=switch])'),
    element => ({
      element,
      box: element.getBoundingClientRect(),
      text: element.value || element.placeholder,
      color: getComputedStyle(element, element.value ? null : '::placeholder')
        .color,
    }),
  );
  return nodeLines
    .concat(inputLines)
    .filter(
      ({ element, box, text }) =>
        /[\p{L}\d]/u.test(text) &&
        box.width >= 1 &&
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-disabled=true]'),
    );
}

/** An element with a background covers the text below it, and a map label covers its own halo. */
export function omitCoveredLines(lines: TextLine[]): TextLine[] {
  // Hit testing skips elements with `pointer-events: none`. A cascade layer overrides their `!important` rules.
  const hitTestStyle = document.createElement('style');
  hitTestStyle.textContent = '@layer { * { pointer-events: auto !important } }';
  document.head.append(hitTestStyle);
  const uncoveredLines = lines.filter(({ element, box }) => {
    const topElement = document
      .elementsFromPoint(box.x + box.width / 2, box.y + box.height / 2)
      .filter(candidate => candidate.checkVisibility({ opacityProperty: true }))
      .find(
        candidate =>
          candidate === element ||
          candidate instanceof SVGTextContentElement ||
          getComputedStyle(candidate).backgroundColor !== 'rgba(0, 0, 0, 0)',
      );
    return topElement === element;
  });
  hitTestStyle.remove();
  return uncoveredLines;
}

/** `image` is a capture of the page with transparent text, at one pixel per CSS pixel. */
export function sampleTextPixels(
  lines: TextLine[],
  image: ImageBitmap,
): TextSample[] {
  const context = new OffscreenCanvas(image.width, 2).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error('OffscreenCanvas has no 2D context');
  }

  return lines.map(({ element, box, text, color }) => {
    let opacity = 1;
    for (let node: Element | null = element; node; node = node.parentElement) {
      opacity *= Number(getComputedStyle(node).opacity);
    }

    // Row 0 of the canvas receives the background, row 1 the text colour blended over it.
    context.globalAlpha = 1;
    context.drawImage(image, 0, -Math.round(box.y + box.height / 2));
    context.globalAlpha = opacity;
    context.fillStyle = color;
    context.fillRect(0, 1, image.width, 1);

    const left = Math.max(0, Math.ceil(box.left));
    const width = Math.min(image.width, Math.floor(box.right)) - left;
    const { data } = context.getImageData(left, 0, Math.max(1, width), 2);
    const pixels = Array.from({ length: width }, (_, x) => ({
      background: Array.from(data.slice(4 * x, 4 * x + 3)),
      foreground: Array.from(data.slice(4 * (width + x), 4 * (width + x) + 3)),
    }));
    return { text, pixels };
  });
}
