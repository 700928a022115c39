import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

/** The serious and critical faults that axe finds. It is large, so a page gets it only once. */
export async function accessFaults(page: Page) {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeCore.source);
  return page.evaluate(async () => {
    const { violations } = await axe.run({
      resultTypes: ['violations'],
      selectors: false,
      // It is slow, and what it finds is never more than moderate.
      rules: { region: { enabled: false } },
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
