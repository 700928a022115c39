import {
  collapseWhitespace,
  LAB_PANELS,
  labResultSchema,
  labTextSchema,
  problem,
  problemErrorMap,
  timingOf,
  typedDayUpTo,
  type Day,
  type LabResult,
  type LabType,
  type Measure,
  type RecordData,
  type Timing,
  type Unit,
} from '@glomera/shared';
import { z } from 'zod';

const TIMINGS: Record<Timing, boolean | null> = { before: true, after: false, unknown: null };
export const TIMING_CHOICES = Object.keys(TIMINGS) as Timing[];

const fieldsSchema = z.object({
  takenAt: z.string(),
  title: z.string(),
  /** A panel's lines are named by its keys, and those of `other` by the patient. */
  lines: z.array(
    z.object({
      name: z.string().overwrite(collapseWhitespace),
      value: z.string().trim(),
      unit: z.string().trim(),
    }),
  ),
  timing: z.enum(TIMING_CHOICES).nullable(),
  conclusion: z.string(),
  attachmentIds: z.array(z.string()),
  removedAttachmentIds: z.array(z.string()),
  /** No input: it carries a problem that belongs to no one field. */
  whole: z.null(),
});

export type LabFields = z.input<typeof fieldsSchema>;
type Path = PropertyKey[];

/** Reads the form by the shared rule, and puts each problem beside its field. */
export function labFormSchema(type: LabType, today: Day): z.ZodType<RecordData<'lab'>, LabFields> {
  return fieldsSchema.transform((fields, context) => {
    const refuse = (message: string, path: Path): void =>
      context.addIssue({ code: 'custom', message, path });
    const names = fields.lines.map((line) => line.name);
    const fieldAt = ([part, name]: Path): Path => {
      if (part !== 'values' && part !== 'units') return [part ?? 'whole'];
      if (name === undefined) return ['whole'];
      return ['lines', names.indexOf(String(name)), part === 'values' ? 'value' : 'unit'];
    };

    const filled = fields.lines.filter(({ name, value, unit }, index) => {
      if (type === 'tacrolimus') return true;
      if (type !== 'other' || !(name || value || unit)) return !!value;
      const message = nameProblem(name, names.slice(0, index));
      if (message) refuse(message, ['lines', index, 'name']);
      return !message;
    });
    if (type === 'tacrolimus' && !fields.timing) refuse(problem('required'), ['timing']);
    const day = typedDayUpTo(today).safeParse(fields.takenAt);
    day.error?.issues.forEach(({ message }) => refuse(message, ['takenAt']));

    const lab = labResultSchema.safeParse(
      {
        type,
        takenAt: day.data ?? today,
        title: fields.title.trim() || null,
        values: Object.fromEntries(filled.map(({ name, value }) => [name, value])),
        units: Object.fromEntries(filled.flatMap(({ name, unit }) => (unit ? [[name, unit]] : []))),
        beforeMorningDose: TIMINGS[fields.timing ?? 'unknown'],
        conclusion: fields.conclusion.trim() || null,
        attachmentIds: fields.attachmentIds,
        removedAttachmentIds: fields.removedAttachmentIds,
      },
      { error: problemErrorMap },
    );
    // A value that lacks only its name has been told so, and the result is not empty.
    const hasValue = fields.lines.some(({ value }) => value);
    lab.error?.issues
      .filter(({ message }) => !(hasValue && message === problem('empty_result')))
      .forEach(({ message, path }) => refuse(message, fieldAt(path)));
    return lab.data ?? z.NEVER;
  });
}

function nameProblem(name: string, earlier: string[]): string | undefined {
  if (name && earlier.includes(name)) return problem('duplicate_name');
  // The one key that parsing a record drops without a word.
  if (name === '__proto__') return problem('invalid');
  return labTextSchema.safeParse(name, { error: problemErrorMap }).error?.issues[0]?.message;
}

/** The unit of the newest number under `key`, among results that are newest first. */
export function lastUnit(labs: readonly LabResult[], key: string): Unit | undefined {
  return labs.flatMap(({ readings: { [key]: reading } }) =>
    reading && 'unit' in reading ? reading.unit : [],
  )[0];
}

export const BLANK_LINE = { name: '', value: '', unit: '' };

interface Start {
  type: LabType;
  edited?: LabResult;
  today: Day;
  unitFor(key: string, measure: Measure): Unit;
}

export function labFields({ type, edited, today, unitFor }: Start): LabFields {
  const units = new Map(Object.entries(edited?.units ?? {}));
  const named = Object.entries(edited?.values ?? {}).map(([name, value]) => ({
    name,
    value: String(value),
    unit: units.get(name) ?? '',
  }));
  const panel = Object.entries(LAB_PANELS[type]).map(([key, measure]) => ({
    name: key,
    value: String(edited?.values[key] ?? ''),
    unit: lastUnit(edited ? [edited] : [], key) ?? unitFor(key, measure),
  }));
  return {
    takenAt: edited?.takenAt ?? today,
    title: edited?.title ?? '',
    lines: type !== 'other' ? panel : edited ? named : [BLANK_LINE],
    timing: edited ? timingOf(edited) : null,
    conclusion: edited?.conclusion ?? '',
    attachmentIds: edited?.attachmentIds ?? [],
    removedAttachmentIds: [],
    whole: null,
  };
}
