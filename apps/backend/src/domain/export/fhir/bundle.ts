import { toInstant } from '@glomera/shared';
import type { Resource } from '@medplum/fhirtypes';
import { flatMapBatches, type Batches, type ExportSource } from '../export-source';
import { labResources } from './labs';
import { doseAdministrations, medicationStatement } from './medications';
import { egfrObservations, vitalObservations, wellbeingObservation } from './observations';
import { referenceTo } from './parts';
import { communications, profileResources } from './person';

/** Each escape in JSON text. The group holds the control characters that FHIR forbids. */
const ESCAPE = /\\(?:(u00[01].|[bf])|.)/g;

async function* resourcesOf(source: ExportSource): AsyncIterable<Resource[]> {
  const from = <Item>(
    batches: Batches<Item>,
    convert: (item: Item, source: ExportSource) => Resource | Resource[],
  ): AsyncIterable<Resource[]> => flatMapBatches(batches, (item) => convert(item, source));

  yield profileResources(source);
  yield* from(source.records('medication'), medicationStatement);
  yield* from(source.records('egfr'), egfrObservations);
  yield* from(source.records('lab'), labResources);
  yield* from(source.records('vital'), vitalObservations);
  yield* from(source.records('wellbeing'), wellbeingObservation);
  yield* from(source.messages(), communications);
  yield* from(source.records('dose'), doseAdministrations);
}

/** The JSON text of a FHIR R4 collection, a part at a time, with an entry on each line. */
export async function* fhirBundle(source: ExportSource): AsyncIterable<string> {
  const timestamp = toInstant(source.now);
  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${timestamp}","entry":[`;
  let separator = '\n';
  for await (const resources of resourcesOf(source)) {
    if (resources.length === 0) continue;
    const entries = resources
      .map((resource) => JSON.stringify({ fullUrl: referenceTo(resource).reference, resource }))
      .join(',\n');
    yield separator + entries.replace(ESCAPE, (escape, control) => (control ? '\ufffd' : escape));
    separator = ',\n';
  }
  yield '\n]}\n';
}
