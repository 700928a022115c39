import type { Stage } from '../clinical/egfr';
import type { LevelStanding } from '../labs/level-standing';
import type { WellbeingLevel } from '../records/wellbeing-entry';
import type { ColorName } from './palette';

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

export const STAGE_TONES: Record<Stage, Severity> = {
  G1: 'steady',
  G2: 'steady',
  G3a: 'watch',
  G3b: 'watch',
  G4: 'urgent',
  G5: 'urgent',
};

export const WELLBEING_TONES: Record<WellbeingLevel, Tone> = {
  excellent: 'steady',
  good: 'steady',
  normal: 'neutral',
  bad: 'watch',
  critical: 'urgent',
};

export const STANDING_TONES: Record<LevelStanding, Tone> = {
  within: 'steady',
  below: 'watch',
  above: 'watch',
  before: 'neutral',
  after: 'neutral',
  unknown: 'neutral',
};
