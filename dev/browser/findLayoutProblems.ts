// These functions run in the page, so each uses nothing from this module's scope.

/** Returns a description of each visible control that has no name or is smaller than 44 pt. */
export function findControlProblems(): string[] {
  const minSize = 43.5;
  const controls = document.querySelectorAll<HTMLElement>(
    '[role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab], input',
  );
  return Array.from(controls).flatMap(control => {
    if (control.closest('[aria-hidden=true]') || !control.checkVisibility()) {
      return [];
    }
    const name = control.ariaLabel ?? control.textContent;
    const { width, height } = control.getBoundingClientRect();
    // Seven cells of a week share one row, so only their height can be 44 pt.
    const isWeekCell =
      control.parentElement?.querySelectorAll('[role=button]').length === 7;
    if (height < minSize || (width < minSize && !isWeekCell)) {
      return `"${name}" measures ${width} × ${height}`;
    }
    return /\p{L}/u.test(name) ? [] : `${control.outerHTML} has no name`;
  });
}

/** Returns a description of each visible text that is clipped, breaks inside a word or overlaps another. */
export function findTextProblems(): string[] {
  const problems: string[] = [];
  const words: {
    text: string;
    box: DOMRect;
    node: Node;
    scroller: Element | null;
  }[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement?.closest<HTMLElement>('[dir=auto]');
    if (!element?.checkVisibility() || element.closest('[aria-hidden=true]')) {
      continue;
    }
    const style = getComputedStyle(element);
    if (style.textOverflow === 'ellipsis') {
      continue;
    }
    let scroller = element.parentElement;
    while (
      scroller &&
      getComputedStyle(scroller).overflowY !== 'auto' &&
      scroller.role !== 'alert'
    ) {
      scroller = scroller.parentElement;
    }
    let clipper: Element = element;
    while (
      clipper.parentElement &&
      getComputedStyle(clipper).overflowX === 'visible'
    ) {
      clipper = clipper.parentElement;
    }
    const clipBox = clipper.getBoundingClientRect();

    for (const match of Array.from(
      (node.textContent ?? '').matchAll(/[\p{L}\d]+/gu),
    )) {
      const text = match[0];
      range.setStart(node, match.index);
      range.setEnd(node, match.index + text.length);
      const box = range.getBoundingClientRect();
      const followsSoftHyphen =
        node.textContent?.[match.index - 1] === '\u00AD';
      if (range.getClientRects().length > 1 && !followsSoftHyphen) {
        problems.push(`"${text}" breaks across lines`);
      } else if (box.left < clipBox.left - 1 || box.right > clipBox.right + 1) {
        problems.push(`"${text}" is clipped`);
      }
      for (const word of words) {
        const overlapWidth =
          Math.min(box.right, word.box.right) -
          Math.max(box.left, word.box.left);
        const overlapHeight =
          Math.min(box.bottom, word.box.bottom) -
          Math.max(box.top, word.box.top);
        const isInSameLayer = word.node !== node && word.scroller === scroller;
        if (
          isInSameLayer &&
          overlapWidth > 1 &&
          overlapHeight > 0.6 * Math.min(box.height, word.box.height)
        ) {
          problems.push(`"${text}" overlaps "${word.text}"`);
        }
      }
      words.push({ text, box, node, scroller });
    }
  }
  return problems;
}
