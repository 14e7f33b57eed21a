import type { Page } from '@playwright/test';

const FRAME_LIMITS = { stableFrameCount: 6, maxFrameCount: 45 };

/** Waits until the DOM has stopped changing, or for `maxFrameCount` frames of an animation. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async ({ stableFrameCount, maxFrameCount }) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => {
      unchangedFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    for (let index = 0; index < maxFrameCount && unchangedFrameCount < stableFrameCount; index++) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
  }, FRAME_LIMITS);
}
