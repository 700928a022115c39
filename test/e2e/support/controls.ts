import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: Name) => scope.getByRole('textbox', { name });
export const choice = (scope: Scope, name: Name) => scope.getByRole('radio', { name, exact: true });
export const tab = (scope: Scope, name: Name) => scope.getByRole('tab', { name });
export const dialog = (page: Page) => page.getByRole('dialog').last();

/** Text on the screen in front. Other tabs and screens stay mounted behind it. */
export const text = (scope: Scope, words: Name) => {
  const found = scope.getByText(words);
  return found.and(found.page().locator(':visible:not([aria-hidden="true"] *)'));
};

/** Sends the app to the background, or brings it back. */
export function setForeground(page: Page, inForeground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inForeground ? 'visible' : 'hidden',
  );
}

/** From the top down. A list reuses its elements, so their order in the page says nothing. */
export async function expectRows(rows: Locator, ...patterns: RegExp[]) {
  const texts = () =>
    rows.evaluateAll((all) =>
      all
        .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
  await expect.poll(texts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
