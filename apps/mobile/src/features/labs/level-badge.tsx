import type { LabResult, TacrolimusTarget, Tone } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { levelStanding, type LevelStanding } from '../../domain/level-standing';
import { Badge } from '../../ui/badge';

const TONES: Record<LevelStanding, Tone> = {
  within: 'steady',
  below: 'watch',
  above: 'watch',
  before: 'neutral',
  after: 'neutral',
  unknown: 'neutral',
};

export function LevelBadge(props: {
  lab: LabResult;
  targets: readonly TacrolimusTarget[];
}): ReactNode {
  const standing = levelStanding(props.lab, props.targets);
  return <Badge tone={TONES[standing]} label={useTranslation().t(`labs.standing.${standing}`)} />;
}
