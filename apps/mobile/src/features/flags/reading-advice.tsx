import type { ReadingKind } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leadingFindings } from '../../domain/reading-advice';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { FadeIn } from '../../ui/fade-in';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { useDoctorLink } from '../links/use-doctor-link';
import { ContactActions } from '../wellbeing/contact-actions';
import { useAdvice } from './use-advice';
import { useFlagText } from './use-flag-text';

/** Tells the patient of a new reading that meets a rule. Otherwise it draws nothing. */
export function ReadingAdvice({ kinds }: { kinds: ReadingKind[] }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'flags.advice' });
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const text = useFlagText(today);
  const { findings, hide } = useAdvice(kinds);
  // Fetched before it is needed, so that the clinic's number is there offline.
  useDoctorLink();

  const shown = leadingFindings(findings);
  const level = shown[0]?.level;
  if (!level) return null;
  const lines = shown.map((finding) =>
    finding.day === today
      ? text.full(finding)
      : `${format.dayRelative(finding.day, today)} · ${text.full(finding)}`,
  );
  return (
    <FadeIn>
      <Notice tone={level} title={t(level)} message={lines.join('\n')}>
        <Text variant="detail" color="ink">
          {t('caution')}
        </Text>
        <ContactActions />
        <Button
          variant="text"
          label={t('dismiss')}
          onPress={() => hide().catch(toast.error)}
          className="-my-2.5"
        />
      </Notice>
    </FadeIn>
  );
}
