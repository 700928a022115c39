import type { Page } from '@playwright/test';

/** Other tabs and screens stay mounted behind the one in front. */
const IN_FRONT = 'body *:not([aria-hidden="true"] *)';

export async function untilStill(page: Page) {
  await page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = -1));
    const anyChange = { subtree: true, childList: true, attributes: true, characterData: true };
    observer.observe(document.body, anyChange);
    for (let frame = 0; stillFrames < 4 && frame < 120; frame++) {
      await new Promise(requestAnimationFrame);
      stillFrames++;
    }
    observer.disconnect();
  });
}

/** How much taller the window would have to be for nothing to scroll. */
export function hiddenHeight(page: Page) {
  return page.evaluate((selector) => {
    const scrollers = [...document.querySelectorAll(selector)].filter(
      (each) =>
        each.scrollHeight > each.clientHeight && getComputedStyle(each).overflowY === 'auto',
    );
    const inDialog = (each: Element) => each.closest('[role="dialog"]');
    const inFront = document.querySelector('[role="dialog"]')
      ? scrollers.filter(inDialog)
      : scrollers;
    return Math.max(0, ...inFront.map((each) => each.scrollHeight - each.clientHeight));
  }, IN_FRONT);
}

/** Texts that leave the window sideways, and texts that were never translated or filled in. */
export function faultyTexts(page: Page) {
  return page.evaluate((selector) => {
    const UNFINISHED = /^[a-z]+(\.[a-zA-Z_]+){2,}$|\{\{|\bundefined\b|\bNaN\b|\[object/;
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const leavesWindow = (text: Element) => {
      const { left, right, width } = text.getBoundingClientRect();
      const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
      return width > 0 && isOutside && !scrollsSideways(text);
    };
    return [...document.querySelectorAll(`${selector}[dir]`)]
      .filter((text) => UNFINISHED.test(text.textContent) || leavesWindow(text))
      .map((text) => text.textContent);
  }, IN_FRONT);
}
