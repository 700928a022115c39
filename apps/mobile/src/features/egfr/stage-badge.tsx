import type { Stage } from '@glomera/shared';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import type { Severity } from '../../ui/theme/tones';

export const STAGE_TONES: Record<Stage, Severity> = {
  G1: 'steady',
  G2: 'steady',
  G3a: 'watch',
  G3b: 'watch',
  G4: 'urgent',
  G5: 'urgent',
};

export function StageBadge({ stage }: { stage: Stage }): ReactNode {
  return <Badge label={stage} tone={STAGE_TONES[stage]} />;
}
