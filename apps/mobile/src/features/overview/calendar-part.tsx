import { daySortTime, type Day } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { monthStart } from '../../ui/calendar/months';
import { Loadable } from '../../ui/loadable';
import { WellbeingCalendar } from '../wellbeing/wellbeing-calendar';
import type { PatientProps } from './routed-patient';
import { usePatientRecords } from './use-patient-records';

export function CalendarPart({ patient: { patientId, today } }: PatientProps): ReactNode {
  const [month = monthStart(today), setMonth] = useState<Day>();
  // With its neighbours, so that a month just turned to is not drawn empty while it loads.
  const query = usePatientRecords('wellbeing', patientId, {
    from: daySortTime(monthStart(month, -1)),
    to: daySortTime(monthStart(month, 2)),
  });
  return (
    <Loadable query={query} skeleton={[420]}>
      {(entries) => (
        <WellbeingCalendar entries={entries} today={today} month={month} onMonthChange={setMonth} />
      )}
    </Loadable>
  );
}
