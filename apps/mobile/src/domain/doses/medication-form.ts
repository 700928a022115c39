import {
  amountsOn,
  blankAsNull,
  collapseWhitespace,
  daySchema,
  doseAmountSchema,
  findDrug,
  medicationSchema,
  problemErrorMap,
  regimenSchema,
  TACROLIMUS,
  toInstant,
  typedAmount,
  typedDay,
  typedDecimal,
  typedTime,
  type Prescription,
} from '@glomera/shared';
import { z } from 'zod';
import type { EditedMedication, MedicationFields } from './medication-fields';
import { slotKeysFor } from './slot-keys';

const LONG_AGO = '1900-01-01';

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
  const name = collapseWhitespace(fields.name);

  return {
    ...fields,
    name,
    status: 'active',
    regimenUpdatedAt: toInstant(0),
    substance: findDrug(name)?.substance ?? (fields.isTacrolimus ? TACROLIMUS : null),
    notes: fields.notes.trim() || null,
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
    startDate: read(dayField, fields.startDate, 'startDate', LONG_AGO),
    endDate: read(blankAsNull(dayField), fields.endDate, 'endDate', null),
    steps: fields.steps.map((step, at) => ({
      from: read(dayField, step.from, `steps.${at}.from`, LONG_AGO),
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
