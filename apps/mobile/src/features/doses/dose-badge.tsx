import type { DoseStatus } from '@glomera/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

const TONES = { pending: 'neutral', taken: 'steady', skipped: 'watch', missed: 'urgent' } as const;

export function DoseBadge({ status }: { status: DoseStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`doses.status.${status}`)}
      tone={TONES[status]}
      icon={status === 'taken' ? Check : undefined}
    />
  );
}
