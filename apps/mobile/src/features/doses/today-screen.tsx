import { adherenceWindow, type DoseEvent } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dosesForToday } from '../../domain/doses/dose-groups';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { useClock, useNow, useToday } from '../../ui/clock';
import { Loadable } from '../../ui/loadable';
import { Footnote } from '../../ui/notice';
import { Screen } from '../../ui/screen/screen';
import { DoseGroupView } from './dose-group-view';
import { LabDayNotice } from './lab-day-notice';
import { NoDoses } from './no-doses';
import { useDoseActions } from './use-dose-actions';
import { useNearbyDoses } from './use-doses';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('doses.today')} subtitle={useFormat().dayWithWeekday(useToday())} back>
      <LabDayNotice />
      <Loadable query={useNearbyDoses()} skeleton={[190, 120]}>
        {(doses) => <Groups doses={doses} />}
      </Loadable>
    </Screen>
  );
}

function Groups({ doses }: { doses: DoseEvent[] }): ReactNode {
  const { t } = useTranslation();
  const [actions, lateDoseSheet] = useDoseActions();
  const groups = dosesForToday(
    doses,
    adherenceWindow(1, useToday(), useClock().timeZone),
    useNow(),
  );
  const firstDue = groups.find(({ state }) => state === 'due');
  if (groups.length === 0) return <NoDoses past={doses} />;
  return (
    <>
      {groups.some(({ state }) => state === 'missed') && <Footnote text={t('doses.late.advice')} />}
      {groups.map((group) => (
        <Card key={group.at} flush raised={group === firstDue} className="px-3.5">
          <DoseGroupView group={group} actions={actions} />
        </Card>
      ))}
      {lateDoseSheet}
    </>
  );
}
