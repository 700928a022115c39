import { dailyDoseChanges, daySortTime, doseHistoryStart, type LabResult } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useAccount, useUser } from '../../session/app-context';
import { useLocalQuery, useRecords } from '../../session/use-local-query';
import { tacrolimusDoses } from '../../storage/records/tacrolimus-doses';
import { RangePicker, rangeReaching, rangeStart, type Range } from '../../ui/chart/range-picker';
import { useToday } from '../../ui/clock';
import { Loadable } from '../../ui/loadable';
import { BloodCountCard } from './blood-count-card';
import { TacrolimusCard } from './tacrolimus-card';
import type { TrendProps } from './trend-card';
import { useTargets } from './use-targets';

/** The chart for the type of `latest`, over the shortest range that reaches it. */
export function OwnTrend(props: { latest: LabResult; hasRangePicker: boolean }): ReactNode {
  const { type, takenAt } = props.latest;
  const today = useToday();
  const [range = rangeReaching(takenAt, today), setRange] = useState<Range>();
  const from = rangeStart(range, today);
  const query = useRecords('lab', { from: from && daySortTime(from) });
  const Trend = type === 'cbc' ? BloodCountCard : OwnTacrolimus;
  return (
    <>
      {props.hasRangePicker && <RangePicker value={range} onChange={setRange} />}
      <Loadable query={query} skeleton={[320]}>
        {(labs) => <Trend raised labs={labs} from={from} to={today} />}
      </Loadable>
    </>
  );
}

function OwnTacrolimus(props: TrendProps & { labs: readonly LabResult[] }): ReactNode {
  const account = useAccount();
  const targets = useTargets(useUser().id);
  const since = doseHistoryStart(props.from);
  const changes = useLocalQuery(['dose', 'medication'], ['tacrolimus', since], async () =>
    dailyDoseChanges(await tacrolimusDoses(account, since)),
  );
  return <TacrolimusCard {...props} doseChanges={changes.data} targets={targets} />;
}
