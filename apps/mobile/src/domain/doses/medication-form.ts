import {
  amountsOn,
  blankAsNull,
  daySchema,
  doseAmountSchema,
  findDrug,
  medicationSchema,
  orderedDoses,
  problemErrorMap,
  regimenSchema,
  toInstant,
  typedAmount,
  typedDay,
  typedDecimal,
  typedTime,
  type Day,
  type DoseChange,
  type Prescription,
} from '@glomera/shared';
import { z } from 'zod';
import { slotKeysFor } from './slot-keys';

/** The editor's fields, with numbers, dates and times as typed. */
export interface MedicationFields extends Pick<
  Prescription,
  'name' | 'substance' | 'form' | 'critical' | 'doseUnit' | 'scheduleType' | 'weekdays'
> {
  doseAmount: string;
  amountsDiffer: boolean;
  times: { time: string; amount: string }[];
  intervalDays: string;
  startDate: string;
  endDate: string;
  /** Unless `amountsDiffer`, the first amount stands for all. */
  steps: { from: string; amounts: string[] }[];
  notes: string;
}

export type EditedMedication = Prescription & { notes: string | null };
type Spell = (value: number | null) => string;

const differ = (amounts: number[]): boolean => new Set(amounts).size > 1;

export function blankFields(today: Day): MedicationFields {
  return {
    name: '',
    substance: null,
    form: 'tablet',
    critical: false,
    doseAmount: '',
    doseUnit: 'mg',
    amountsDiffer: false,
    scheduleType: 'times',
    times: [{ time: '08:00', amount: '' }],
    weekdays: [],
    intervalDays: '',
    startDate: today,
    endDate: '',
    steps: [],
    notes: '',
  };
}

/** Taper steps that have begun are folded in, so the dose shown and edited is today's. */
export function fieldsOf(
  medication: EditedMedication,
  today: Day,
  spell: Spell,
  order?: DoseChange,
): MedicationFields {
  const { name, substance, form, critical, scheduleType, weekdays, startDate } = medication;
  const current = amountsOn(medication, today);
  const doses = order ? orderedDoses(order) : current;
  const timed = doses.length === current.length ? current : doses;
  const amounts = doses.map(({ amount }) => amount);
  const steps = medication.steps.filter(({ from }) => from > today);
  return {
    ...{ name, substance, form, critical, scheduleType, weekdays, startDate },
    doseAmount: spell(amounts[0] ?? null),
    doseUnit: (order ?? medication).doseUnit,
    amountsDiffer: differ(amounts) || steps.some((step) => differ(step.amounts)),
    times: timed.map(({ time }, index) => ({ time, amount: spell(amounts[index] ?? null) })),
    intervalDays: spell(medication.intervalDays),
    endDate: medication.endDate ?? '',
    steps: steps.map(({ from }) => ({
      from,
      amounts: amountsOn(medication, from).map(({ amount }) => spell(amount)),
    })),
    notes: medication.notes ?? '',
  };
}

const amountField = typedAmount.pipe(doseAmountSchema);
const dayField = typedDay.pipe(daySchema);
const intervalField = typedDecimal.pipe(regimenSchema.shape.intervalDays.unwrap().unwrap());

/** A field that cannot be read gets its problem and a stand-by value, so the rest is checked too. */
function readFields(fields: MedicationFields, context: z.RefinementCtx): object {
  function read<T>(field: z.ZodType<T>, text: string, path: string, standBy: T): T {
    const { data, error } = field.safeParse(text, { error: problemErrorMap });
    if (!error) return data;
    context.addIssue({ code: 'custom', path: path.split('.'), message: error.issues[0]?.message });
    return standBy;
  }
  const amount = (text: string | undefined, path: string) => read(amountField, text ?? '', path, 1);
  const { amountsDiffer, times, scheduleType } = fields;

  return {
    ...fields,
    status: 'active',
    regimenUpdatedAt: toInstant(0),
    substance: findDrug(fields.name)?.substance ?? fields.substance,
    doseAmount: 1,
    times: times.map(({ time }, index) => read(typedTime, time, `times.${index}.time`, time)),
    slots: times.map((row, index) => ({
      key: String(index),
      amount: amountsDiffer
        ? amount(row.amount, `times.${index}.amount`)
        : amount(fields.doseAmount, 'doseAmount'),
    })),
    weekdays: scheduleType === 'weekdays' ? [...fields.weekdays].sort() : [],
    intervalDays:
      scheduleType === 'interval'
        ? read(intervalField, fields.intervalDays, 'intervalDays', 2)
        : null,
    startDate: read(dayField, fields.startDate, 'startDate', '1900-01-01'),
    endDate: read(blankAsNull(dayField), fields.endDate, 'endDate', null),
    steps: fields.steps.map((step, at) => ({
      from: read(dayField, step.from, `steps.${at}.from`, step.from),
      amounts: times
        .map((_, index) => (amountsDiffer ? index : 0))
        .map((index) => amount(step.amounts[index], `steps.${at}.amounts.${index}`)),
    })),
  };
}

/** Orders the times, and gives each the key that it had `before`. */
function arranged(typed: EditedMedication, before: Prescription | undefined): EditedMedication {
  const doses = amountsOn(typed, typed.startDate);
  const times = doses.map(({ time }) => time);
  const doseAmount = doses[0]?.amount as number;
  const keys = slotKeysFor(times, before ? amountsOn(before, before.startDate) : []);
  return {
    ...typed,
    doseAmount,
    times,
    slots: doses.map(({ amount }, index) => ({
      key: keys[index] as string,
      amount: amount === doseAmount ? null : amount,
    })),
    steps: typed.steps.map(({ from }) => ({
      from,
      amounts: amountsOn(typed, from).map(({ amount }) => amount),
    })),
  };
}

/** Reads the fields, then judges them by the rules that the server applies too. */
export function medicationFormSchema(
  before?: Prescription,
): z.ZodType<EditedMedication, MedicationFields> {
  return z.custom<MedicationFields>().transform((fields, context) => {
    const typed = medicationSchema.safeParse(readFields(fields, context), {
      error: problemErrorMap,
    });
    for (const { path, message } of typed.error?.issues ?? []) {
      const isTime = path[0] === 'times' && path.length > 1;
      context.addIssue({ code: 'custom', path: isTime ? [...path, 'time'] : path, message });
    }
    return typed.data ? arranged(typed.data, before) : z.NEVER;
  });
}
