import {
  addDays,
  amountsOn,
  doseStatusAt,
  doseUnitText,
  localDay,
  medicationFormText,
  medicationStatusOn,
  type Day,
  type DoseEvent,
  type Locale,
  type Medication,
} from '@glomera/shared';
import type {
  Dosage,
  MedicationAdministration,
  MedicationStatement,
  TimingRepeat,
} from '@medplum/fhirtypes';
import { present } from '../../present';
import type { ExportSource } from '../export-source';
import { exportWord } from '../export-words';
import { referenceTo, resourceId, unlessEmpty } from './parts';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const STATUSES = { active: 'active', paused: 'on-hold', ended: 'completed' } as const;

function rhythmOf({ scheduleType, weekdays, intervalDays }: Medication): TimingRepeat {
  if (scheduleType === 'weekdays')
    return { dayOfWeek: WEEKDAYS.filter((_, index) => weekdays.includes(index + 1)) };
  return {
    frequency: 1,
    period: (scheduleType === 'interval' && intervalDays) || 1,
    periodUnit: 'd',
  };
}

/** A dosage per daily time: those in force on `day`, then those of each taper step to come. */
function dosagesOf(medication: Medication, day: Day, locale: Locale): Dosage[] {
  const unit = doseUnitText(medication.doseUnit, locale);
  const { steps, endDate } = medication;
  const changes = steps
    .map(({ from }) => from)
    .filter((from) => from > day && from <= (endDate ?? from));
  return [undefined, ...changes].flatMap((start, index) => {
    const next = changes[index];
    const boundsPeriod = start || next ? { start, end: next && addDays(next, -1) } : undefined;
    return amountsOn(medication, start ?? day).map(({ time, amount }) => ({
      sequence: index + 1,
      timing: { repeat: { boundsPeriod, ...rhythmOf(medication), timeOfDay: [`${time}:00`] } },
      doseAndRate: [{ doseQuantity: { value: amount, unit } }],
    }));
  });
}

export function medicationStatement(
  medication: Medication,
  source: ExportSource,
): MedicationStatement {
  const { patient, locale, now } = source;
  const { name, form, critical, startDate, endDate, notes } = medication;
  const today = localDay(now, patient.timeZone);
  const status = STATUSES[medicationStatusOn(medication, today)];
  const remarks = present(critical && exportWord('critical', locale), notes);
  return {
    resourceType: 'MedicationStatement',
    id: resourceId(source, 'medication', medication.id),
    status: status === 'active' && startDate > today ? 'intended' : status,
    medicationCodeableConcept: { text: present(name, medicationFormText(form, locale)).join(', ') },
    subject: referenceTo(patient),
    informationSource: referenceTo(patient),
    effectivePeriod: { start: startDate, end: endDate ?? undefined },
    dateAsserted: medication.updatedAt,
    dosage: dosagesOf(medication, endDate && endDate < today ? endDate : today, locale),
    note: unlessEmpty(remarks.map((text) => ({ text }))),
  };
}

/** None for a dose that is still to come. */
export function doseAdministrations(
  dose: DoseEvent,
  source: ExportSource,
): MedicationAdministration[] {
  const { patient, locale, now } = source;
  const status = doseStatusAt(dose, now);
  if (status === 'pending') return [];
  const isTaken = status === 'taken';
  return [
    {
      resourceType: 'MedicationAdministration',
      id: resourceId(source, 'dose', dose.id),
      status: isTaken ? 'completed' : 'not-done',
      statusReason: isTaken ? undefined : [{ text: exportWord(status, locale) }],
      medicationCodeableConcept: { text: dose.name },
      subject: referenceTo(patient),
      effectiveDateTime: (isTaken && dose.actedAt) || dose.dueAt,
      dosage: { dose: { value: dose.doseAmount, unit: doseUnitText(dose.doseUnit, locale) } },
    },
  ];
}
