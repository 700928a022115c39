import {
  addDays,
  daysBetween,
  dosesOn,
  doseStatusAt,
  type Day,
  type DoseEvent,
  type Medication,
} from '@glomera/shared';

const WARNING_DAYS = 7;
const FORECAST_DAYS = 366;

export type SuppliedMedication = Medication & { supply: NonNullable<Medication['supply']> };

export interface SupplyForecast {
  /** In dose units. */
  left: number;
  /** The first day with a dose that it does not cover. Null if there is none within a year. */
  runsOutOn: Day | null;
  isLow: boolean;
}

export function hasSupply(medication: Medication): medication is SuppliedMedication {
  return medication.supply !== null;
}

const amountsOf = (doses: DoseEvent[]): number[] => doses.map((dose) => dose.doseAmount);

// Sums of tenths drift in floating point, and the last dose must still fit.
const less = (amount: number, used: number[]): number =>
  Number(used.reduce((rest, each) => rest - each, amount).toFixed(6));

export function supplyLeft({ supply }: SuppliedMedication, doses: DoseEvent[]): number {
  const taken = doses.filter(
    ({ status, actedAt }) => status === 'taken' && (actedAt ?? '') >= supply.countedAt,
  );
  return Math.max(0, less(supply.amount, amountsOf(taken)));
}

/** `doses` are the medication's own, from around the count through today. */
export function forecastSupply(
  medication: SuppliedMedication,
  doses: DoseEvent[],
  today: Day,
  now: number,
): SupplyForecast {
  const left = supplyLeft(medication, doses);
  const stillDue = doses.filter(
    (dose) => dose.day <= today && doseStatusAt(dose, now) === 'pending',
  );

  let day = today;
  let rest = less(left, amountsOf(stillDue));
  for (let ahead = 0; rest >= 0 && ahead < FORECAST_DAYS; ahead += 1) {
    day = addDays(day, 1);
    const needed = dosesOn(medication, day).map(({ amount }) => amount);
    rest = less(rest, needed);
  }
  if (rest >= 0) return { left, runsOutOn: null, isLow: false };
  return { left, runsOutOn: day, isLow: daysBetween(today, day) <= WARNING_DAYS };
}
