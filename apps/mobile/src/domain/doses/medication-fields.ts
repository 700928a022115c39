import {
  amountsOn,
  orderedDoses,
  TACROLIMUS,
  typedAmount,
  typedTime,
  type Day,
  type DoseChange,
  type Prescription,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';

/** The editor's fields, with numbers, dates and times as typed. */
export interface MedicationFields extends Pick<
  Prescription,
  'name' | 'form' | 'critical' | 'doseUnit' | 'scheduleType' | 'weekdays'
> {
  /** Counts only for a name that is not known. */
  isTacrolimus: boolean;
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
    isTacrolimus: false,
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
  const { name, form, critical, scheduleType, weekdays, startDate } = medication;
  const current = amountsOn(medication, today);
  const doses = order ? orderedDoses(order) : current;
  const timed = doses.length === current.length ? current : doses;
  const amounts = doses.map(({ amount }) => amount);
  const steps = medication.steps.filter(({ from }) => from > today);
  return {
    ...{ name, form, critical, scheduleType, weekdays, startDate },
    isTacrolimus: medication.substance === TACROLIMUS,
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

/** Twelve hours after the first, which is how a twice-daily drug is mostly taken. */
export function secondTime(first: string): string {
  const time = typedTime.safeParse(first).data;
  if (!time) return '';
  return String((Number(time.slice(0, 2)) + 12) % 24).padStart(2, '0') + time.slice(2);
}

/** Compares what the amounts mean, so `2,5` retyped as `2.5` is no change. */
export function isDoseRetyped(saved: MedicationFields, typed: MedicationFields): boolean {
  const doseOf = ({ times, amountsDiffer, doseAmount, doseUnit }: MedicationFields): unknown => [
    doseUnit,
    times.map(({ amount }) => typedAmount.safeParse(amountsDiffer ? amount : doseAmount).data),
  ];
  return !dequal(doseOf(saved), doseOf(typed));
}
