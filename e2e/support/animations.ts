import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 5;

/**
 * Resolves after `IDLE_FRAME_COUNT` consecutive frames without a CSS animation or a DOM mutation.
 * React Native animates through inline styles, which `document.getAnimations()` does not report.
 */
export function waitForAnimations(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}
