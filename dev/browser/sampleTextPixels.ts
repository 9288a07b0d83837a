// This function runs in the page, so it uses nothing from this module's scope.

/** Red, green and blue, 0–255. */
export type Pixel = number[];

export interface TextSample {
  text: string;
  /** The colours along the horizontal centre line of one line of text. */
  pixels: { foreground: Pixel; background: Pixel }[];
}

/**
 * Samples each line of HTML, SVG and input text that is neither disabled nor covered by another layer.
 * `image` is a capture of the page with transparent text, at one pixel per CSS pixel.
 */
export function sampleTextPixels(image: ImageBitmap): TextSample[] {
  const context = new OffscreenCanvas(image.width, 2).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error('OffscreenCanvas has no 2D context');
  }

  const textLines = Array.from(document.querySelectorAll('body *'))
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

  // Hit testing skips elements with `pointer-events: none`. A layer outranks their `!important` rules.
  const hitTestStyle = document.createElement('style');
  hitTestStyle.textContent = '@layer { * { pointer-events: auto !important } }';
  document.head.append(hitTestStyle);
  // A background covers the text below it, and a map label covers its own halo.
  const uncoveredLines = textLines
    .concat(inputLines)
    .filter(
      ({ element, box }) =>
        document
          .elementsFromPoint(box.x + box.width / 2, box.y + box.height / 2)
          .find(
            layer =>
              layer === element ||
              (layer.checkVisibility({ opacityProperty: true }) &&
                (layer instanceof SVGTextContentElement ||
                  getComputedStyle(layer).backgroundColor !==
                    'rgba(0, 0, 0, 0)')),
          ) === element,
    );
  hitTestStyle.remove();

  return uncoveredLines
    .filter(
      ({ element, box, text }) =>
        /[\p{L}\d]/u.test(text) &&
        box.width >= 1 &&
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-disabled=true]'),
    )
    .map(({ element, box, text, color }) => {
      let opacity = 1;
      for (
        let node: Element | null = element;
        node;
        node = node.parentElement
      ) {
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
        foreground: Array.from(
          data.slice(4 * (width + x), 4 * (width + x) + 3),
        ),
      }));
      return { text, pixels };
    });
}
