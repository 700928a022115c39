import { MEASURES, type Measure, type Unit, type User } from '@glomera/shared';

/** The unit to offer for a first entry. After that, the last one used is offered. */
export function usualUnit(
  measure: Measure,
  user: Pick<User, 'creatinineUnit' | 'locale' | 'timeZone'>,
): Unit {
  const usual: Partial<Record<Measure, Unit>> = {
    ...(user.creatinineUnit === 'mgdl' && { hemoglobin: 'gdl', protein: 'mgdl' }),
    ...(user.locale === 'en' &&
      user.timeZone.startsWith('America/') && { temperature: 'fahrenheit', weight: 'lb' }),
  };
  return usual[measure] ?? MEASURES[measure].units[0];
}
