import { adherenceWindow, countDoses, groupBy, type Medication } from '@glomera/shared';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listMedications } from '../../domain/doses/medication-groups';
import { useRecords } from '../../session/use-local-query';
import { Badge } from '../../ui/badge';
import type { Action } from '../../ui/button';
import { useClock, useNow, useToday } from '../../ui/clock';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { Section } from '../../ui/section';
import { MedicationRow } from './medication-row';
import { LowSupplyBadge } from './supply';
import { useUnappliedOrders } from './use-dose-orders';
import { useMedications } from './use-medications';

const ADHERENCE_DAYS = 30;

export function MedsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMedications();
  const add = { icon: Plus, label: t('meds.add'), onPress: () => router.push('/meds/medication') };
  const history = {
    icon: ListChecks,
    label: t('doses.history.title'),
    onPress: () => router.push('/meds/history'),
  };
  return (
    <Screen title={t('meds.title')} actions={[history, add]} scroll={false}>
      <Loadable query={query} skeleton={[88, 88, 88]}>
        {(medications) => <Medications medications={medications} add={add} />}
      </Loadable>
    </Screen>
  );
}

function Medications({ medications, add }: { medications: Medication[]; add: Action }): ReactNode {
  const { t } = useTranslation();
  const [now, today, { timeZone }] = [useNow(), useToday(), useClock()];
  const { data: doses } = useRecords('dose', adherenceWindow(ADHERENCE_DAYS, today, timeZone));
  const dosesOf = useMemo(() => groupBy(doses ?? [], (dose) => dose.medicationId), [doses]);
  const unapplied = useUnappliedOrders().map(({ doseChange }) => doseChange.medicationId);

  return (
    <List
      data={listMedications(medications, today)}
      keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
      getItemType={(line) => typeof line}
      empty={
        <EmptyState
          icon={Pill}
          title={t('meds.empty.title')}
          message={t('meds.empty.message')}
          action={add}
        />
      }
      renderItem={(line) =>
        typeof line === 'string' ? (
          <Section title={t(`meds.groups.${line}`)} />
        ) : (
          <MedicationRow
            medication={line}
            today={today}
            counts={countDoses(dosesOf.get(line.id) ?? [], now)}
            days={ADHERENCE_DAYS}
            onPress={() => router.push(`/meds/${line.id}`)}
          >
            {unapplied.includes(line.id) && <Badge tone="watch" label={t('meds.order.badge')} />}
            <LowSupplyBadge medication={line} />
          </MedicationRow>
        )
      }
    />
  );
}
