import type { Page } from '@playwright/test';

/**
 * Imitates a phone's 200% text size, which a browser lacks, and gives a function that undoes it.
 *
 * Layouts go by width over text scale, so the window reports half its width. Each text doubles up
 * to its own `maxFontSizeMultiplier`, which only React knows.
 */
export async function enlargeText(page: Page, windowWidth: number) {
  const undo = await page.evaluateHandle((width) => {
    interface Fiber {
      return?: Fiber;
      memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
    }
    const scaleOf = (fiber?: Fiber): number => {
      if (!fiber) return 2;
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      return props?.maxFontSizeMultiplier ?? scaleOf(fiber.return);
    };

    const style = document.head.appendChild(document.createElement('style'));
    const inserted: string[] = [];
    const enlarge = () => {
      // A nested Text renders as a span with no `dir` attribute.
      const selector = ':is([dir], [dir] > span):not([data-large])';
      const texts = [...document.querySelectorAll<HTMLElement>(selector)];
      const rules = texts.map((text) => {
        const [, fiber] = Object.entries(text).find(([key]) => /^__reactFiber/.test(key)) ?? [];
        const { fontSize, lineHeight } = getComputedStyle(text);
        const scaled = (size: string) => `calc(${size} * ${scaleOf(fiber)}) !important`;
        return `{ font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`;
      });
      texts.forEach((text, index) => {
        const rule = rules[index];
        if (!inserted.includes(rule)) {
          style.sheet!.insertRule(`[data-large="${inserted.length}"] ${rule}`);
          inserted.push(rule);
        }
        text.dataset.large = String(inserted.indexOf(rule));
      });
    };
    const observer = new MutationObserver(enlarge);
    observer.observe(document.body, { childList: true, subtree: true });
    enlarge();

    const viewport = window.visualViewport!;
    Object.defineProperty(viewport, 'width', { value: width / 2, configurable: true });
    viewport.dispatchEvent(new Event('resize'));

    return () => {
      observer.disconnect();
      style.remove();
      document
        .querySelectorAll('[data-large]')
        .forEach((text) => text.removeAttribute('data-large'));
      Reflect.deleteProperty(viewport, 'width');
      viewport.dispatchEvent(new Event('resize'));
    };
  }, windowWidth);
  return () => undo.evaluate((restore) => restore());
}
