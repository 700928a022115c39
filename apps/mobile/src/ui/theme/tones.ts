import type { ColorName } from './tokens';

/** Clinical state. It always comes with a word. */
export type Severity = 'urgent' | 'watch' | 'steady';
export type Tone = Severity | 'brand' | 'neutral';

export const tones: Record<Tone, Record<'text' | 'fill' | 'mark', ColorName>> = {
  urgent: { text: 'urgent', fill: 'urgentFill', mark: 'urgentMark' },
  watch: { text: 'watch', fill: 'watchFill', mark: 'watchMark' },
  steady: { text: 'steady', fill: 'steadyFill', mark: 'steadyMark' },
  brand: { text: 'brand', fill: 'brandTint', mark: 'brand' },
  neutral: { text: 'muted', fill: 'divider', mark: 'outline' },
};
