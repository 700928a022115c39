import type { DoseEvent, Medication } from '@glomera/shared';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nextDoseAfter, PLANNED_AHEAD_MS } from '../../domain/doses/timetable';
import { useFormat } from '../../i18n/use-format';
import { useClock, useNow, useToday } from '../../ui/clock';
import { Loadable } from '../../ui/loadable';
import { Row, RowGroup } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { useMedications } from '../meds/use-medications';

export const DOSE_CARD_SKELETON = [172];

/** Says that nothing is coming only when the medications agree, not while doses are being planned. */
export function NoDoses({ past }: { past: DoseEvent[] }): ReactNode {
  const { t } = useTranslation();
  const [format, now, today, { timeZone }] = [useFormat(), useNow(), useToday(), useClock()];
  const after = Math.max(now, ...past.map(({ dueAt }) => Date.parse(dueAt)));

  function explain(medications: Medication[]): ReactNode {
    const [next] = medications.flatMap((each) => nextDoseAfter(each, after, timeZone) ?? []).sort();
    if (next && Date.parse(next) - now < PLANNED_AHEAD_MS / 2)
      return <Skeleton heights={DOSE_CARD_SKELETON} />;
    const words =
      medications.length === 0
        ? { title: t('doses.none.add'), detail: t('doses.none.addDetail') }
        : {
            title: t(next ? 'doses.none.next' : 'doses.none.title'),
            detail: next && format.instant(next, today),
          };
    return (
      <RowGroup>
        <Row
          {...words}
          icon={Pill}
          onPress={() => router.navigate(medications.length === 0 ? '/home/medication' : '/meds')}
        />
      </RowGroup>
    );
  }

  return (
    <Loadable query={useMedications()} skeleton={DOSE_CARD_SKELETON}>
      {explain}
    </Loadable>
  );
}
