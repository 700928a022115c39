import { labTitle, loincOf, targetOn, type LabResult, type Locale } from '@glomera/shared';
import type { DiagnosticReport, Observation } from '@medplum/fhirtypes';
import type { ExportSource } from '../export-source';
import { exportWord } from '../export-words';
import { labValues, type LabValue } from '../lab-values';
import {
  attachments,
  hl7Concept,
  loincConcept,
  observation,
  quantity,
  referenceTo,
  resourceId,
  unlessEmpty,
} from './parts';

type Finding = Partial<Observation> & Pick<Observation, 'code'>;

function findingOf({ name, result, unit, known }: LabValue, locale: Locale): Finding {
  if (!known) {
    const code = { text: name };
    return typeof result === 'number'
      ? { code, valueQuantity: { value: result, unit: unit || undefined } }
      : { code, valueString: `${result} ${unit}`.trim() };
  }
  const { measure, reading } = known;
  const code = loincConcept(
    loincOf(measure, reading.form === 'word' ? 'word' : reading.unit),
    name,
  );
  if (reading.form === 'word') return { code, valueCodeableConcept: { text: String(result) } };
  if (reading.form === 'range') {
    const [low, high] = [reading.low, reading.high].map((end) =>
      quantity(end, reading.unit, locale),
    );
    return { code, valueRange: { low, high } };
  }
  const { value, comparator } = reading;
  return { code, valueQuantity: { ...quantity(value, reading.unit, locale), comparator } };
}

/** Whether a tacrolimus level is a trough and, if it is, the doctor's target on its day. */
function troughDetails(lab: LabResult, { targets, locale }: ExportSource): Partial<Observation> {
  if (lab.type !== 'tacrolimus' || lab.beforeMorningDose === null) return {};
  const answer = exportWord(lab.beforeMorningDose ? 'yes' : 'no', locale);
  const note = [{ text: `${exportWord('trough', locale)}: ${answer}` }];
  const target = lab.beforeMorningDose && targetOn(targets, lab.takenAt);
  if (!target) return { note };
  const [low, high] = [target.min, target.max].map((end) => quantity(end, 'ngml', locale));
  return {
    note,
    referenceRange: [{ low, high, type: hl7Concept('referencerange-meaning', 'therapeutic') }],
  };
}

export function labResources(
  lab: LabResult,
  source: ExportSource,
): (DiagnosticReport | Observation)[] {
  const { locale, patient } = source;
  const results = labValues(lab, locale).map((value) =>
    observation(source, 'laboratory', ['lab', lab.id, value.known?.measure ?? value.name], {
      effectiveDateTime: lab.takenAt,
      ...troughDetails(lab, source),
      ...findingOf(value, locale),
    }),
  );
  const report: DiagnosticReport = {
    resourceType: 'DiagnosticReport',
    id: resourceId(source, 'lab', lab.id),
    status: 'final',
    code: { text: labTitle(lab, locale) },
    subject: referenceTo(patient),
    effectiveDateTime: lab.takenAt,
    result: unlessEmpty(results.map(referenceTo)),
    conclusion: lab.conclusion || undefined,
    presentedForm: unlessEmpty(attachments(source, lab.attachmentIds)),
  };
  return [...results, report];
}
