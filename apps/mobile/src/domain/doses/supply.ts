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

// Sums of tenths drift in floating point, and the last dose must still fit.
const less = (amount: number, used: number[]): number =>
  Number(used.reduce((rest, each) => rest - each, amount).toFixed(6));

/** `doses` are the medication's own, from around the count through today. */
export function forecastSupply(
  medication: SuppliedMedication,
  doses: DoseEvent[],
  today: Day,
  now: number,
): SupplyForecast {
  const { amount, countedAt } = medication.supply;
  const amountsOf = (wanted: (dose: DoseEvent) => boolean): number[] =>
    doses.filter(wanted).map((dose) => dose.doseAmount);
  const taken = amountsOf((dose) => dose.status === 'taken' && (dose.actedAt ?? '') >= countedAt);
  const left = Math.max(0, less(amount, taken));

  let day = today;
  let rest = less(
    left,
    amountsOf((dose) => dose.day <= today && doseStatusAt(dose, now) === 'pending'),
  );
  for (let ahead = 0; rest >= 0 && ahead < FORECAST_DAYS; ahead += 1) {
    day = addDays(day, 1);
    rest = less(
      rest,
      dosesOn(medication, day).map((dose) => dose.amount),
    );
  }
  if (rest >= 0) return { left, runsOutOn: null, isLow: false };
  return { left, runsOutOn: day, isLow: daysBetween(today, day) <= WARNING_DAYS };
}
