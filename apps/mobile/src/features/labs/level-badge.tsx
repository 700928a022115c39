import {
  levelStanding,
  STANDING_TONES,
  type LabResult,
  type TacrolimusTarget,
} from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

export function LevelBadge(props: {
  lab: LabResult;
  targets: readonly TacrolimusTarget[];
}): ReactNode {
  const standing = levelStanding(props.lab, props.targets);
  return (
    <Badge
      tone={STANDING_TONES[standing]}
      label={useTranslation().t(`labs.standing.${standing}`)}
    />
  );
}
