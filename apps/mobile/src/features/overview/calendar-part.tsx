import type { Day } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { monthStart } from '../../ui/calendar/months';
import { Loadable } from '../../ui/loadable';
import { WellbeingCalendar } from '../wellbeing/wellbeing-calendar';
import type { PatientProps } from './routed-patient';
import { useMarksAround } from './use-patient-records';

export function CalendarPart({ patient: { patientId, today } }: PatientProps): ReactNode {
  const [month = monthStart(today), setMonth] = useState<Day>();
  const query = useMarksAround(patientId, month);
  return (
    <Loadable query={query} skeleton={[420]}>
      {(entries) => (
        <WellbeingCalendar entries={entries} today={today} month={month} onMonthChange={setMonth} />
      )}
    </Loadable>
  );
}
