import {
  ADHERENCE_PERIODS,
  DOSE_OUTCOMES,
  isLeftToApply,
  medicationStatusOn,
  newestDoseOrders,
  type Medication,
  type PeriodCounts,
} from '@glomera/shared';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { FilterChips } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useDayCountOptions } from '../../ui/use-day-count-options';
import { MedicationRow } from '../meds/medication-row';
import type { PatientProps } from './routed-patient';
import { usePatientInstructions } from './use-patient-instructions';

const GROUPS = ['critical', 'other', 'ended'] as const;

export function MedsPart({ patient }: PatientProps): ReactNode {
  const { medications, today } = patient;
  const { t } = useTranslation();
  const [days, setDays] = useState<keyof PeriodCounts>(30);
  const periodOptions = useDayCountOptions(ADHERENCE_PERIODS);
  const orders = newestDoseOrders(usePatientInstructions(patient));
  if (medications.length === 0)
    return (
      <EmptyState
        icon={Pill}
        title={t('overview.meds.empty')}
        message={t('overview.meds.emptyHint')}
      />
    );

  const groupOf = (medication: Medication): (typeof GROUPS)[number] => {
    if (medicationStatusOn(medication, today) === 'ended') return 'ended';
    return medication.critical ? 'critical' : 'other';
  };

  function row({ medication, counts }: (typeof medications)[number]): ReactNode {
    const order = orders.find(({ doseChange }) => doseChange.medicationId === medication.id);
    const tally = DOSE_OUTCOMES.flatMap((outcome) => {
      const number = counts[days][outcome];
      return number > 0 ? t(`overview.meds.${outcome}`, { number }) : [];
    });
    return (
      <MedicationRow key={medication.id} {...{ medication, today, days }} counts={counts[days]}>
        {tally.length > 0 && <Text variant="detail">{tally.join(' · ')}</Text>}
        {!!medication.notes && <Text variant="detail">{medication.notes}</Text>}
        {order && isLeftToApply(order, medication, today) && (
          <Badge tone="watch" label={t(`overview.meds.order.${order.status}`)} />
        )}
      </MedicationRow>
    );
  }

  return (
    <>
      <FilterChips
        label={t('common.range.label')}
        options={periodOptions}
        value={days}
        onChange={setDays}
      />
      {GROUPS.map((group) => {
        const members = medications.filter(({ medication }) => groupOf(medication) === group);
        return (
          members.length > 0 && (
            <Section key={group} title={t(`overview.meds.${group}`)} count={members.length}>
              {members.map(row)}
            </Section>
          )
        );
      })}
    </>
  );
}
