import { hash } from 'node:crypto';
import { LAB_NAMES, UCUM, type Locale, type Unit } from '@glomera/shared';
import type { Attachment, CodeableConcept, Observation, Quantity } from '@medplum/fhirtypes';
import { archivedFiles, type ExportSource } from '../export-source';

const TERMINOLOGY = 'http://terminology.hl7.org/CodeSystem';

/** A UUID of version 8 that is the same in every export, so an importer can spot repeats. */
export function resourceId({ patient }: ExportSource, ...names: string[]): string {
  const hex = hash('sha256', [patient.id, ...names].join('/'));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export const referenceTo = ({ id }: { id?: string }): { reference: string } => ({
  reference: `urn:uuid:${id}`,
});

/** FHIR allows no empty list. */
export const unlessEmpty = <Item>(items: Item[]): Item[] | undefined =>
  items.length > 0 ? items : undefined;

export function hl7Concept(system: string, code: string): CodeableConcept {
  return { coding: [{ system: `${TERMINOLOGY}/${system}`, code }] };
}

export function loincConcept(code: string, text?: string): CodeableConcept {
  return { coding: [{ system: 'http://loinc.org', code }], text };
}

export function quantity(value: number, unit: Unit, locale: Locale): Quantity {
  const code = UCUM[unit];
  return {
    value,
    unit: LAB_NAMES[locale].unit[unit] || undefined,
    system: 'http://unitsofmeasure.org',
    code,
  };
}

export function observation(
  source: ExportSource,
  category: 'laboratory' | 'vital-signs' | 'exam' | 'survey',
  idParts: string[],
  fields: Omit<Observation, 'resourceType' | 'status'>,
): Observation {
  return {
    resourceType: 'Observation',
    id: resourceId(source, ...idParts),
    status: 'final',
    category: [hl7Concept('observation-category', category)],
    subject: referenceTo(source.patient),
    ...fields,
  };
}

/** Their URLs are paths within the archive. */
export function attachments(source: ExportSource, ids: (string | null)[]): Attachment[] {
  return archivedFiles(source, ids).map(({ mime, path, sizeBytes, name }) => ({
    contentType: mime,
    url: path,
    size: sizeBytes,
    title: name || undefined,
  }));
}
