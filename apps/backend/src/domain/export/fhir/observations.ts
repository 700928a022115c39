import {
  BLOOD_PRESSURE_LOINC,
  CLINICAL_WORDS,
  LAB_NAMES,
  loincOf,
  vitalQuantities,
  type EgfrResult,
  type Quantity,
  type Vital,
  type WellbeingEntry,
} from '@glomera/shared';
import type { Observation, ObservationComponent } from '@medplum/fhirtypes';
import type { ExportSource } from '../export-source';
import { exportWord } from '../export-words';
import { loincConcept, observation, quantity, referenceTo } from './parts';

function measured(
  { measure, value, unit }: Quantity,
  { locale }: ExportSource,
): Pick<ObservationComponent, 'code' | 'valueQuantity'> {
  return {
    code: loincConcept(loincOf(measure, unit), LAB_NAMES[locale].measure[measure]),
    valueQuantity: quantity(value, unit, locale),
  };
}

export function egfrObservations(result: EgfrResult, source: ExportSource): Observation[] {
  const of = (value: Quantity): Observation =>
    observation(source, 'laboratory', ['egfr', result.id, value.measure], {
      effectiveDateTime: result.sampleDate,
      ...measured(value, source),
    });
  const creatinine = of({ measure: 'creatinine', value: result.creatinine, unit: result.unit });
  const egfr = of({ measure: 'egfr', value: result.egfr, unit: 'gfr' });
  const note = [{ text: `${exportWord('stage', source.locale)} ${result.stage}` }];
  return [creatinine, { ...egfr, note, derivedFrom: [referenceTo(creatinine)] }];
}

export function vitalObservations(vital: Vital, source: ExportSource): Observation[] {
  const category = vital.type === 'urineOutput' ? 'exam' : 'vital-signs';
  const of = (name: string, fields: Pick<Observation, 'code' | 'component'>): Observation =>
    observation(source, category, ['vital', vital.id, name], {
      effectiveDateTime: vital.measuredAt,
      performer: [referenceTo(source.patient)],
      ...fields,
    });
  const single = (value: Quantity): Observation => of(value.measure, measured(value, source));

  const quantities = vitalQuantities(vital);
  if (vital.type !== 'pressure') return quantities.map(single);
  const isPulse = ({ measure }: Quantity): boolean => measure === 'pulse';
  const component = quantities
    .filter((each) => !isPulse(each))
    .map((each) => measured(each, source));
  return [
    of('pressure', { code: loincConcept(BLOOD_PRESSURE_LOINC), component }),
    ...quantities.filter(isPulse).map(single),
  ];
}

export function wellbeingObservation(entry: WellbeingEntry, source: ExportSource): Observation {
  const { locale, patient, timeText } = source;
  const critical = `${exportWord('criticalAt', locale)}: ${timeText(entry.criticalAt)}`;
  return observation(source, 'survey', ['wellbeing', entry.day], {
    code: { text: exportWord('wellbeing', locale) },
    effectiveDateTime: entry.day,
    performer: [referenceTo(patient)],
    valueCodeableConcept: { text: CLINICAL_WORDS[locale].wellbeing[entry.level] },
    note: entry.criticalAt ? [{ text: critical }] : undefined,
  });
}
