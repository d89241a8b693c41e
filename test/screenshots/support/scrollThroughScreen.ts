import type { Page } from '@playwright/test';

import { waitForStableLayout } from './variants';

/** A list of 100 stations looks the same after this many. */
const MAX_FRAME_COUNT = 8;

/** Runs in the page. Scrolls the frontmost scroll view, and returns false when it was already at its end. */
function scrollToFrame(frameIndex: number): boolean {
  const OVERLAP_PX = 48;
  const scrollView = [...document.querySelectorAll('div')].findLast(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return (
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    );
  });
  if (!scrollView) {
    return false;
  }
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollTop = frameIndex * (scrollView.clientHeight - OVERLAP_PX);
  return scrollView.scrollTop > previousOffset;
}

/** Calls `visitFrame` at the top of the screen and after each scroll of one screen's height, then scrolls back. */
export async function scrollThroughScreen(
  page: Page,
  visitFrame: (frameIndex: number) => Promise<void>,
): Promise<void> {
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const hasScrolled = await page.evaluate(scrollToFrame, frameIndex);
    if (frameIndex > 0 && !hasScrolled) {
      break;
    }
    await waitForStableLayout(page);
    await visitFrame(frameIndex);
  }
  await page.evaluate(scrollToFrame, 0);
}
