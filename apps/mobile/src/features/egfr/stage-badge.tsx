import { STAGE_TONES, type Stage } from '@glomera/shared';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

export function StageBadge({ stage }: { stage: Stage }): ReactNode {
  return <Badge label={stage} tone={STAGE_TONES[stage]} />;
}
