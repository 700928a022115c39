import type { WellbeingEntry } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { OUTBOX_TOPIC } from '../../storage/outbox';
import { FadeIn } from '../../ui/fade-in';
import { Notice } from '../../ui/notice';
import { useDoctorLink } from '../links/use-doctor-link';
import { ContactActions } from './contact-actions';

/** Claims that a doctor can see the mark only once the server has it and a link is active. */
export function CriticalAdvice({ entry }: { entry: WellbeingEntry }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { data: link } = useDoctorLink();
  const { data: isUnsent = true, isPending } = useLocalQuery(
    [OUTBOX_TOPIC],
    ['unsent', entry.id, entry.updatedAt],
    () => records.isUnsent('wellbeing', entry.id),
  );

  function whoKnows(): string | undefined {
    if (link === null || link?.status === 'pending') return t('wellbeing.critical.noDoctor');
    if (isPending) return undefined;
    if (isUnsent) return t('wellbeing.critical.unsent');
    if (!link) return t('wellbeing.critical.sent');
    return t('wellbeing.critical.flagged', { name: link.peer.displayName });
  }

  return (
    <FadeIn>
      <Notice tone="urgent" title={t('wellbeing.critical.advice')} message={whoKnows()}>
        <ContactActions />
      </Notice>
    </FadeIn>
  );
}
