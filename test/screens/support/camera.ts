import { join } from 'node:path';
import type { Locale } from '@glomera/shared';
import { expect, type Page } from '@playwright/test';
import { accessFaults } from './axe';
import { enlargeText } from './large-text';
import { faultyTexts, hiddenHeight, untilStill } from './layout';
import { translator } from './texts';

const FOLDER = join(import.meta.dirname, '../../../screenshots');
const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };
const TALLEST = 1900;

/** Checks a screen, and with `takesPictures` also saves it in each theme and size. */
export class Camera {
  constructor(
    private readonly language: Locale,
    private readonly takesPictures: boolean,
  ) {}

  shoot = async (page: Page, name: string) => {
    for (const theme of this.takesPictures ? (['dark', 'light'] as const) : (['light'] as const)) {
      await page.emulateMedia({ colorScheme: theme });
      await this.frame(page, name, `${theme}-390`, USUAL);
      expect.soft(await accessFaults(page), `${name} ${theme}`).toEqual([]);
      await this.frame(page, name, `${theme}-320`, SMALL);
    }
    const restoreText = await enlargeText(page, USUAL.width);
    await this.frame(page, name, 'large-text', USUAL);
    await restoreText();
    await this.settle(page);
  };

  private async frame(page: Page, name: string, variant: string, size: typeof USUAL) {
    await page.setViewportSize(size);
    await this.settle(page);
    expect.soft(await faultyTexts(page), `${name} ${variant}`).toEqual([]);
    if (!this.takesPictures) return;

    // The window grows, so that the picture also holds what is scrolled out of view.
    const height = Math.min(size.height + (await hiddenHeight(page)), TALLEST);
    await page.setViewportSize({ ...size, height });
    await this.settle(page);
    await page.screenshot({ path: join(FOLDER, name, `${this.language}-${variant}.png`) });
    await page.setViewportSize(size);
  }

  private async settle(page: Page) {
    const t = translator(this.language);
    const skeletons = page.locator(`[aria-label="${t('common.loading')}"]:visible`);
    const firstSync = page.getByText(t('sync.loadingHistory', { percent: '' }));
    await expect(skeletons.or(firstSync)).toHaveCount(0, { timeout: 60_000 });
    await untilStill(page);
  }
}
