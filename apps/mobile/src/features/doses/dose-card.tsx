import { localDay, type DoseEvent } from '@glomera/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dosesForHome, type DoseGroup } from '../../domain/doses/dose-groups';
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
import { useDoseActions, type DoseActions } from './use-dose-actions';
import { useNearbyDoses } from './use-doses';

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
  const actions = useDoseActions();
  const { current, missed, next } = dosesForHome(doses, useNow());
  const isNothingDue = current.every(({ state }) => state === 'upcoming');
  const missedCard = missed.length > 0 && <Missed groups={missed} actions={actions} />;
  return (
    <>
      {isNothingDue && missedCard}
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
          <NextLine next={next} />
        </Card>
      )}
      {!isNothingDue && missedCard}
      {actions.sheet}
    </>
  );
}

function Missed({ groups, actions }: { groups: DoseGroup[]; actions: DoseActions }): ReactNode {
  const { t } = useTranslation();
  const count = groups
    .flatMap(({ doses }) => doses)
    .filter((dose) => dose.status === 'pending').length;
  return (
    <Card flush stripe={count > 0 ? 'urgent' : undefined} className="px-3.5">
      {count > MOST_MISSED_LISTED ? (
        <Row
          icon={ClockAlert}
          tone="urgent"
          title={t('doses.missed', { count })}
          detail={t('doses.missedDetail')}
          onPress={openToday}
        />
      ) : (
        groups.map((group) => <DoseGroupView key={group.at} group={group} actions={actions} />)
      )}
    </Card>
  );
}

function NextLine({ next }: { next: DoseGroup | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [today, { timeZone }] = [useToday(), useClock()];

  function describe({ at, doses }: DoseGroup): string {
    const medications = t('doses.medications', { count: doses.length });
    return localDay(at, timeZone) === today
      ? t('doses.next', { time: format.time(at), medications })
      : t('doses.nextOn', { when: format.instant(at, today), medications });
  }

  return (
    <Press onPress={openToday} className="min-h-12 flex-row items-center gap-2 py-1">
      <Icon icon={Clock} color="muted" />
      <Text variant="detail" className="flex-1">
        {next ? describe(next) : t('doses.today')}
      </Text>
      <Icon icon={ChevronRight} color="muted" />
    </Press>
  );
}
