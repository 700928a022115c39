import { z } from 'zod';
import { MEASURES, type Measure } from '../clinical/measures';
import { problem } from '../input/problem';
import { labReadingSchema, readLabValue, type LabReading } from '../labs/lab-reading';
import type { Comparator } from '../labs/lab-spellings';
import { LIMITS } from '../limits';
import { daySchema, idSchema, textSchema } from '../primitives';

export const labTypeSchema = z.enum(['tacrolimus', 'cbc', 'urinalysis', 'ultrasound', 'other']);
export type LabType = z.infer<typeof labTypeSchema>;

/** The keys of each type's `values`, in the order shown. In `other`, the patient names them. */
export const LAB_PANELS: Record<LabType, Readonly<Record<string, Measure>>> = {
  tacrolimus: { level: 'tacrolimus' },
  cbc: { hemoglobin: 'hemoglobin', wbc: 'wbc', platelets: 'platelets' },
  urinalysis: {
    protein: 'protein',
    specificGravity: 'specificGravity',
    leukocytes: 'leukocytes',
    erythrocytes: 'erythrocytes',
  },
  ultrasound: {},
  other: {},
};

/** Bounds a lab's lists of file ids, which grow when edits merge. */
export const MOST_MERGED_FILES = 100;

export const labTextSchema = textSchema(80).min(1);

const entered = z.object({
  type: labTypeSchema,
  takenAt: daySchema,
  /** What the patient calls an ultrasound or another test. */
  title: labTextSchema.nullable().default(null),
  /** As typed. */
  values: z.record(labTextSchema, z.union([z.number(), labTextSchema])).default({}),
  /** By the keys of `values`: a `Unit` in a panel, and free text in `other`. */
  units: z.record(labTextSchema, labTextSchema).default({}),
  /** Tacrolimus only: true for a trough, null if the patient does not know. */
  beforeMorningDose: z.boolean().nullable().default(null),
  conclusion: textSchema(LIMITS.conclusionCharacters).nullable().default(null),
  attachmentIds: z.array(idSchema).max(LIMITS.attachmentsPerLab).default([]),
  /** Only this takes a file away, since a write that lacks a file may never have seen it. */
  removedAttachmentIds: z.array(idSchema).max(MOST_MERGED_FILES).default([]),
});

const stored = entered.extend({ readings: z.record(z.string(), labReadingSchema) });

type Entered = z.output<typeof entered>;
type Readings = Record<string, LabReading>;
type Refuse = (message: string, ...path: string[]) => void;

function checkContent(lab: Entered, refuse: Refuse): void {
  const [values, files] = [Object.keys(lab.values).length, lab.attachmentIds.length];
  if (new Set(lab.attachmentIds).size < files) refuse(problem('invalid'), 'attachmentIds');
  if (values > LIMITS.valuesPerLab)
    refuse(problem('too_many', { max: LIMITS.valuesPerLab }), 'values');

  if (lab.type === 'ultrasound') {
    if (files === 0) refuse(problem('no_files'), 'attachmentIds');
  } else if (lab.type === 'other') {
    if (values + files === 0 && !lab.conclusion) refuse(problem('empty_result'), 'values');
  } else if (values === 0) {
    refuse(problem('no_values'), 'values');
  }
}

function readPanel({ type, values, units }: Entered, refuse: Refuse): Readings {
  const panel = new Map(Object.entries(LAB_PANELS[type]));
  const readings: Readings = {};
  for (const [key, typed] of Object.entries(values)) {
    const measure = panel.get(key);
    const unit = measure && MEASURES[measure].units.find((each) => each === (units[key] ?? each));
    if (!measure || !unit) {
      refuse(problem('invalid'), measure ? 'units' : 'values', key);
      continue;
    }
    const reading = readLabValue(measure, String(typed), unit);
    if ('problem' in reading) refuse(reading.problem, 'values', key);
    else readings[key] = reading.value;
  }
  return readings;
}

/** Always reads `readings` from `values` anew, whatever a writer claims. */
export const labResultSchema = entered
  .transform((lab, context): z.input<typeof stored> => {
    const refuse: Refuse = (message, ...path) =>
      context.addIssue({ code: 'custom', path, message });
    checkContent(lab, refuse);
    return { ...lab, readings: lab.type === 'other' ? {} : readPanel(lab, refuse) };
  })
  .pipe(stored);

/** A tacrolimus result's ng/mL, or null for any other result. `<2` is 2 with a comparator. */
export function tacrolimusLevel(lab: {
  readings: Readings;
}): { value: number; comparator?: Comparator } | null {
  const { level } = lab.readings;
  return level?.form === 'number' ? level : null;
}
