import { labResultSchema, type LabResult, type RecordInput } from '@glomera/shared';

export function sampleLab(fields: Partial<RecordInput<'lab'>>): LabResult {
  const lab = labResultSchema.parse({ type: 'tacrolimus', takenAt: '2027-03-01', ...fields });
  return { ...lab, id: lab.takenAt, updatedAt: '2027-03-01T09:00:00.000Z' };
}
