/**
 * Runs in the page. Describes each enlarged text that wraps inside a word, or that crosses the edge of a
 * clipping or filled ancestor. An ellipsis and content that scrolls into view are allowed.
 */
export function findClippedText(): string[] {
  const TOLERANCE_PX = 2;
  /** Matches only the start of a URL or an email address, since those may wrap anywhere. */
  const WORD_PATTERN = /(?<!\S)[\p{L}\d:]+/gu;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function isOutOfBounds(element: Element, { overflow, start, end }: (typeof AXES)[number]) {
    const box = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (ancestor !== document.body && ['auto', 'scroll'].includes(style[overflow])) return false;
      const hasEdge = style[overflow] !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const bounds = ancestor.getBoundingClientRect();
      const excess = Math.max(bounds[start] - box[start], box[end] - bounds[end]);
      if (hasEdge && excess > TOLERANCE_PX) return true;
    }
    return false;
  }

  function hasBrokenWord(element: Element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(WORD_PATTERN)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
      }),
    );
  }

  return [...document.querySelectorAll('[data-scaled-text]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap((element) => {
      if (hasBrokenWord(element)) return `Wraps inside a word: ${element.textContent}`;
      const isNested = element.parentElement?.matches('[data-scaled-text]');
      const isClipped = !isNested && AXES.some((axis) => isOutOfBounds(element, axis));
      return isClipped ? `Out of bounds: ${element.textContent}` : [];
    });
}
