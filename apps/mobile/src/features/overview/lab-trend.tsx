import {
  dailyDoseChanges,
  daySortTime,
  doseHistoryStart,
  recordRoutes,
  TACROLIMUS,
  type DailyDoseChange,
  type Day,
  type LabResult,
  type PatientOverview,
} from '@glomera/shared';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';
import { RangePicker, rangeReaching, rangeStart, type Range } from '../../ui/chart/range-picker';
import { Loadable } from '../../ui/loadable';
import { BloodCountCard } from '../labs/blood-count-card';
import { TacrolimusCard } from '../labs/tacrolimus-card';
import type { TrendProps } from '../labs/trend-card';
import type { PatientProps } from './routed-patient';
import { TroughFigures } from './trough-figures';
import { fetchWindow, usePatientRecords } from './use-patient-records';

interface TargetProps extends PatientProps {
  onSetTarget: () => void;
}

/** The chart for the type of `latest`, over the shortest range that reaches it. */
export function LabTrend(
  props: TargetProps & { latest: LabResult; hasRangePicker: boolean },
): ReactNode {
  const { latest, hasRangePicker, ...target } = props;
  const { patientId, today } = props.patient;
  const [range = rangeReaching(latest.takenAt, today), setRange] = useState<Range>();
  const from = rangeStart(range, today);
  const query = usePatientRecords('lab', patientId, { from: from && daySortTime(from) });
  return (
    <>
      {hasRangePicker && <RangePicker value={range} onChange={setRange} />}
      <Loadable query={query} skeleton={[320]}>
        {(labs) =>
          latest.type === 'cbc' ? (
            <BloodCountCard raised labs={labs} from={from} to={today} />
          ) : (
            <Levels {...target} raised labs={labs} from={from} to={today} />
          )
        }
      </Loadable>
    </>
  );
}

/** Only the changes are kept on the device, not the doses that they are read from. */
function useDoseChanges(patient: PatientOverview, since?: Day): DailyDoseChange[] | undefined {
  const { api } = useAccount();
  const { patientId, medications } = patient;
  const from = doseHistoryStart(since);
  const changesOf = medications.flatMap(({ medication: { id, substance } }) =>
    substance === TACROLIMUS ? id : [],
  );
  return useQuery({
    queryKey: routeKey(recordRoutes.dose.list, { params: { patientId }, from, changesOf }),
    async queryFn() {
      const doses = await Promise.all(
        changesOf.map((medicationId) =>
          fetchWindow(api, 'dose', patientId, { from, medicationId }),
        ),
      );
      return dailyDoseChanges(doses.flat());
    },
  }).data;
}

function Levels(props: TargetProps & TrendProps & { labs: LabResult[] }): ReactNode {
  const { patient, onSetTarget, ...chart } = props;
  const doseChanges = useDoseChanges(patient, chart.from);
  return (
    <TacrolimusCard {...chart} doseChanges={doseChanges} targets={patient.tacrolimus.targets}>
      <TroughFigures patient={patient} onSetTarget={onSetTarget} />
    </TacrolimusCard>
  );
}
