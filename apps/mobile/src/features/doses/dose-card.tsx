import { localDay, type DoseEvent } from '@glomera/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { Fragment, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dosesForHome } from '../../domain/doses/dose-groups';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { useClock, useNow, useToday } from '../../ui/clock';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { Loadable } from '../../ui/loadable';
import { Press } from '../../ui/press';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { DoseGroupView } from './dose-group-view';
import { DOSE_CARD_SKELETON, NoDoses } from './no-doses';
import { useDoseActions } from './use-dose-actions';
import { useNearbyDoses } from './use-doses';
import { useWhenText } from './use-when-text';

const MOST_MISSED_LISTED = 3;

const openToday = (): void => router.push('/home/doses');

/** Home's doses: what is due, what was missed and what comes next. */
export function DoseCard(): ReactNode {
  return (
    <Loadable query={useNearbyDoses()} skeleton={DOSE_CARD_SKELETON}>
      {(doses) => <Doses doses={doses} />}
    </Loadable>
  );
}

function Doses({ doses }: { doses: DoseEvent[] }): ReactNode {
  const { t } = useTranslation();
  const [actions, lateDoseSheet] = useDoseActions();
  const { current, missed, next } = dosesForHome(doses, useNow());
  const missedCount = missed
    .flatMap((group) => group.doses)
    .filter(({ status }) => status === 'pending').length;
  const isSummed = missedCount > MOST_MISSED_LISTED;
  // Missed doses lead, unless their list would push what is due out of sight.
  const missedLead = isSummed || current.every(({ state }) => state === 'upcoming');
  const missedCard = missed.length > 0 && (
    <Card flush stripe={missedCount > 0 ? 'urgent' : undefined} className="px-3.5">
      {isSummed ? (
        <MissedSummary count={missedCount} />
      ) : (
        missed.map((group) => <DoseGroupView key={group.at} group={group} actions={actions} />)
      )}
      {missedCount > 0 && !isSummed && (
        <Text variant="caption" className="pb-3">
          {t('doses.late.advice')}
        </Text>
      )}
    </Card>
  );
  return (
    <>
      {missedLead && missedCard}
      {current.length === 0 ? (
        <NoDoses past={doses} />
      ) : (
        <Card raised flush className="px-3.5">
          {current.map((group) => (
            <Fragment key={group.at}>
              <DoseGroupView group={group} actions={actions} />
              <Divider />
            </Fragment>
          ))}
          <NextDoseLink dueAt={next?.at} doseCount={next?.doses.length} />
        </Card>
      )}
      {!missedLead && missedCard}
      {lateDoseSheet}
    </>
  );
}

function MissedSummary({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={ClockAlert}
      tone="urgent"
      title={t('doses.missed', { count })}
      detail={t('doses.missedDetail')}
      onPress={openToday}
    />
  );
}

interface NextDoseLinkProps {
  /** Epoch milliseconds. Undefined if no later dose is scheduled. */
  dueAt?: number;
  doseCount?: number;
}

const NextDoseLink = memo(function NextDoseLink(props: NextDoseLinkProps): ReactNode {
  const { dueAt, doseCount } = props;
  const { t } = useTranslation();
  const [format, whenText] = [useFormat(), useWhenText()];
  const [today, { timeZone }] = [useToday(), useClock()];

  function formatLabel(): string {
    if (dueAt === undefined) return t('doses.today');
    const medications = t('doses.medications', { count: doseCount });
    return localDay(dueAt, timeZone) === today
      ? t('doses.next', { time: format.time(dueAt), medications })
      : t('doses.nextOn', { when: whenText(dueAt), medications });
  }

  return (
    <Press onPress={openToday} className="min-h-12 flex-row items-center gap-2 py-1">
      <Icon icon={Clock} color="muted" />
      <Text variant="detail" className="flex-1">
        {formatLabel()}
      </Text>
      <Icon icon={ChevronRight} color="muted" />
    </Press>
  );
});
