import type { Locale } from '@glomera/shared';
import { translator } from './texts';
import { test as base } from '../../e2e/support/fixtures';
import { Camera } from './camera';
import { Story } from './story';

export interface TourOptions {
  language: Locale;
  takesPictures: boolean;
}

interface TourFixtures {
  t: ReturnType<typeof translator>;
  story: Story;
  shoot: Camera['shoot'];
}

/** A tour walks through screens, and shoots each. */
export const tour = base.extend<TourOptions & TourFixtures>({
  // Russian has the longer words.
  language: ['ru', { option: true }],
  takesPictures: [false, { option: true }],
  t: ({ language }, use) => use(translator(language)),
  story: ({ clinic, language }, use) => use(new Story(clinic, language)),
  shoot: ({ language, takesPictures }, use) => use(new Camera(language, takesPictures).shoot),
});
