/**
 * Lists text and controls that leave the viewport sideways, and text that leaves a box which clips or frames it.
 * Runs in the page, so it uses nothing from module scope.
 */
export function findOverflowProblems(): string[] {
  const TOLERANCE_PX = 1.5;
  const CONTROL_SELECTOR = 'button, input, textarea, a[href], [tabindex="0"]';

  function exceedsWidth(rect: DOMRect, left: number, right: number): boolean {
    return rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
  }

  /** A font's box is taller than its glyphs, so only the middle half of a line counts. */
  function exceedsHeight(line: DOMRect, box: DOMRect): boolean {
    const inset = line.height / 4 + TOLERANCE_PX;
    return line.top + inset < box.top || line.bottom - inset > box.bottom;
  }

  /** A closed drawer is off screen on purpose. */
  function isShown(element: Element, rect: DOMRect): boolean {
    const isOffScreen = rect.right <= 0 || rect.left >= innerWidth;
    const isParked =
      isOffScreen && element.closest('[aria-hidden="true"], [inert]') !== null;
    return (
      rect.width > 0 &&
      !isParked &&
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      })
    );
  }

  function isClipped(line: DOMRect, element: Element): boolean {
    let isInScrollView = false;
    for (let box: Element | null = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const rect = box.getBoundingClientRect();
      isInScrollView ||= ['auto', 'scroll'].includes(style.overflowY);
      const isBoundary =
        style.overflowX !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const isOutside =
        exceedsWidth(line, rect.left, rect.right) ||
        (!isInScrollView && exceedsHeight(line, rect));
      if (isBoundary && isOutside) {
        return true;
      }
      if (style.position === 'fixed') {
        break;
      }
    }
    return false;
  }

  /** Word by word, because a space at the end of a line hangs outside its box. */
  function getWordRects(node: Node): DOMRect[] {
    return [...(node.textContent ?? '').matchAll(/\S+/g)].flatMap(
      ({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return [...range.getClientRects()];
      },
    );
  }

  const problems: string[] = [];
  for (const element of document.body.querySelectorAll('*')) {
    const textNodes = [...element.childNodes].filter(
      node => node.nodeType === Node.TEXT_NODE,
    );
    const words = textNodes
      .flatMap(getWordRects)
      .filter(rect => isShown(element, rect));
    const controlRects = element.matches(CONTROL_SELECTOR)
      ? [element.getBoundingClientRect()]
      : [];
    const rects = [
      ...words,
      ...controlRects.filter(rect => isShown(element, rect)),
    ];
    const label = element.ariaLabel ?? element.textContent;

    if (rects.some(rect => exceedsWidth(rect, 0, innerWidth))) {
      problems.push(`Horizontal overflow: ${label}`);
    } else if (words.some(rect => isClipped(rect, element))) {
      problems.push(`Clipped text: ${label}`);
    }
  }
  return problems;
}
