import { DAY_MS, doseEventIdPrefix, toInstant, type Day, type DoseEvent } from '@glomera/shared';
import {
  forecastSupply,
  hasSupply,
  supplyLeft,
  type SuppliedMedication,
  type SupplyForecast,
} from '../../domain/doses/supply';
import type { RecordStore } from '../records/record-store';

const STRETCH_MS = 60 * DAY_MS;
/** A dose can be taken this far from its time. */
const MARGIN_MS = 2 * DAY_MS;

/** Stops where the supply ran out, so an old count does not read years of doses. */
async function dosesSinceCount(
  records: RecordStore,
  medication: SuppliedMedication,
  now: number,
): Promise<DoseEvent[]> {
  const idPrefix = doseEventIdPrefix(medication.id);
  const doses: DoseEvent[] = [];
  let from = Math.min(Date.parse(medication.supply.countedAt), now) - MARGIN_MS;
  while (from < now + MARGIN_MS) {
    const to = from + STRETCH_MS;
    doses.push(
      ...(await records.list('dose', { idPrefix, from: toInstant(from), to: toInstant(to) })),
    );
    from = supplyLeft(medication, doses) > 0 ? to : Math.max(to, now - MARGIN_MS);
  }
  return doses;
}

/** The forecast for each medication whose supply is counted, by its id. */
export async function readSupplies(
  records: RecordStore,
  today: Day,
  now: number,
): Promise<Record<string, SupplyForecast>> {
  const forecasts: Record<string, SupplyForecast> = {};
  for (const medication of (await records.list('medication')).filter(hasSupply)) {
    const doses = await dosesSinceCount(records, medication, now);
    forecasts[medication.id] = forecastSupply(medication, doses, today, now);
  }
  return forecasts;
}
