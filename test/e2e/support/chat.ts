import { expect, type Page } from '@playwright/test';
import { button, field, tab } from './controls';

export { changesOf, instruct, say } from '../../../apps/backend/test/harness/chat';

export async function openDoctorsThread(page: Page) {
  await tab(page, 'Chat').click();
  await button(page, /^Anna Lebedeva/).click();
  await expect(field(page, 'Message')).toBeVisible();
}

export async function write(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

/** A text message, whose name also holds its time and state. */
export const bubble = (page: Page, words: string) => page.getByRole('button', { name: words });
