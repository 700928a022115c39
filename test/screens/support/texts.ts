import { require } from 'tsx/cjs/api';
import type * as texts from '../../../apps/mobile/src/i18n/translator';

// An Expo workspace is CommonJS to Node, and Playwright's loader cannot import one.
export const {
  translator,
}: typeof texts = require('../../../apps/mobile/src/i18n/translator.ts', import.meta.url);
