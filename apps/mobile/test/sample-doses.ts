import { dueInstant, medicationSchema, toInstant } from '@glomera/shared';
import { dosesAfter, planDoses, type ScheduleState } from '../src/domain/doses/plan-doses';

export const ZONE = 'Europe/Moscow';
export const TODAY = '2027-03-01';

/** From `08:00` today, or `03-02 08:00` in 2027, in `ZONE`. */
export function at(time: string) {
  const day = time.length > 5 ? `2027-${time.slice(0, 5)}` : TODAY;
  return Date.parse(dueInstant(day, time.slice(-5), ZONE));
}

export const instantAt = (time: string) => toInstant(at(time));

/** Critical tacrolimus, 2 mg at 08:00, saved at 07:00 today, unless `fields` differ. */
export function medication({ id = 'tacrolimus', ...fields } = {}) {
  const data = medicationSchema.parse({
    ...{ name: 'Tacrolimus', form: 'capsule', critical: true, status: 'active' },
    ...{ doseAmount: 2, doseUnit: 'mg', scheduleType: 'times', times: ['08:00'] },
    ...{ startDate: '2027-01-01', regimenUpdatedAt: instantAt('07:00') },
    ...fields,
  });
  return { ...data, id, updatedAt: data.regimenUpdatedAt };
}

/** The state once its doses are planned. It is 07:00 today, unless `state` differs. */
export function planned(state: Partial<ScheduleState> = {}): ScheduleState {
  const before = {
    ...{ medications: [medication()], deletedAt: new Map(), doses: [], labDays: [] },
    ...{ zone: ZONE, now: at('07:00'), fillFrom: state.now ?? at('07:00') },
    ...state,
  };
  return { ...before, doses: dosesAfter(before.doses, planDoses(before)) };
}
