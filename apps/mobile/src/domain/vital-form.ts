import {
  blankAsNull,
  dueInstant,
  localDay,
  MINUTE_MS,
  problem,
  typedAmount,
  typedDayUpTo,
  typedDecimal,
  typedTime,
  vitalSchema,
  type Clock,
  type RecordData,
  type Vital,
  type VitalType,
} from '@glomera/shared';
import { z } from 'zod';

/** A time that was rounded up, or read from another clock, is not in the future. */
const CLOCK_LEEWAY_MS = 15 * MINUTE_MS;

export type VitalFields = Record<
  'day' | 'time' | 'systolic' | 'diastolic' | 'pulse' | 'value' | 'unit',
  string
>;

export function vitalFormSchema(
  type: VitalType,
  clock: Clock & { timeZone: string },
  edited?: Vital,
): z.ZodType<RecordData<'vital'>, VitalFields> {
  return z
    .object({
      day: typedDayUpTo(localDay(clock.now(), clock.timeZone)),
      time: typedTime,
      systolic: blankAsNull(typedDecimal),
      diastolic: blankAsNull(typedDecimal),
      pulse: blankAsNull(typedDecimal),
      value: blankAsNull(type === 'urineOutput' ? typedAmount : typedDecimal),
      unit: z.string(),
    })
    .transform((fields, context): unknown => {
      // A corrected number keeps its moment, also if the patient has changed zones since.
      const measuredAt =
        edited?.day === fields.day && edited.time === fields.time
          ? edited.measuredAt
          : dueInstant(fields.day, fields.time, clock.timeZone);
      if (Date.parse(measuredAt) > clock.now() + CLOCK_LEEWAY_MS)
        context.addIssue({ code: 'custom', path: ['time'], message: problem('future_time') });
      return { ...fields, type, measuredAt };
    })
    .pipe(vitalSchema);
}
