import type { PatientOverview } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { ReviewSheet } from './review-sheet';
import { useFlagText } from './use-flag-text';

/** What the overview opens with: why the patient needs attention, or that no rule is met. */
export function Verdict({ patient }: { patient: PatientOverview }): ReactNode {
  const { level, concerns, flags, today, egfr, wellbeing } = patient;
  const { t } = useTranslation();
  const text = useFlagText(today);
  const [isReviewing, setReviewing] = useState(false);
  if (isReviewing && flags.length === 0) setReviewing(false);

  const [first, ...others] = concerns;
  if (!level || !first) {
    const message = t(egfr || wellbeing ? 'flags.noneHint' : 'flags.littleKnown');
    return <Notice tone="neutral" title={t('flags.none')} message={message} />;
  }

  const bulletList = others.map((concern) => `•\u00a0${text.brief(concern)}`).join('\n');
  const review = {
    label: t('flags.review', { count: flags.length }),
    onPress: () => setReviewing(true),
  };
  return (
    <>
      <Notice
        tone={level}
        title={text.brief(first)}
        message={flags.length > 0 ? bulletList : t('flags.staysToday')}
        action={flags.length > 0 ? review : undefined}
      />
      {isReviewing && <ReviewSheet patient={patient} onClose={() => setReviewing(false)} />}
    </>
  );
}
