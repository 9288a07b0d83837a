// These functions run in the page, so each uses nothing from this module's scope.

export interface ControlLayout {
  name: string;
  width: number;
  height: number;
  /** The number of buttons inside the control's parent. */
  groupSize: number;
}

export interface WordLayout {
  text: string;
  box: Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom' | 'height'>;
  isBroken: boolean;
  isClipped: boolean;
  nodeIndex: number;
  /** Identifies the scroll view or banner that contains the word; -1 outside of both. */
  layerIndex: number;
}

export function measureControls(): ControlLayout[] {
  const controls = document.querySelectorAll(
    '[role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab], input',
  );
  return Array.from(controls)
    .filter(
      control =>
        control.checkVisibility() && !control.closest('[aria-hidden=true]'),
    )
    .map(control => ({
      name: control.ariaLabel ?? control.textContent,
      width: control.getBoundingClientRect().width,
      height: control.getBoundingClientRect().height,
      groupSize:
        control.parentElement?.querySelectorAll('[role=button]').length ?? 0,
    }));
}

/** Measures each visible word, except in text that is truncated with an ellipsis on purpose. */
export function measureWords(): WordLayout[] {
  const elements = Array.from(document.querySelectorAll('body, body *'));
  const layers = elements.filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' ||
      element.role === 'alert',
  );
  const clippingElements = elements.filter(
    element => getComputedStyle(element).overflowX !== 'visible',
  );
  const textNodes = elements
    .filter(
      element =>
        element.closest('[dir=auto]') && !element.closest('[aria-hidden=true]'),
    )
    .filter(
      element =>
        element.checkVisibility() &&
        getComputedStyle(element).textOverflow !== 'ellipsis',
    )
    .flatMap(element => Array.from(element.childNodes))
    .filter(node => node instanceof Text);

  return textNodes.flatMap((node, nodeIndex) => {
    const layerIndex = layers.findLastIndex(layer => layer.contains(node));
    const clippingElement =
      clippingElements.findLast(element => element.contains(node)) ??
      document.body;
    const clipBox = clippingElement.getBoundingClientRect();
    return Array.from(node.data.matchAll(/[\p{L}\d]+/gu), match => {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const { left, right, top, bottom, height } =
        range.getBoundingClientRect();
      const followsSoftHyphen = node.data[match.index - 1] === '\u00AD';
      return {
        text: match[0],
        box: { left, right, top, bottom, height },
        isBroken: range.getClientRects().length > 1 && !followsSoftHyphen,
        isClipped: left < clipBox.left - 1 || right > clipBox.right + 1,
        nodeIndex,
        layerIndex,
      };
    });
  });
}
