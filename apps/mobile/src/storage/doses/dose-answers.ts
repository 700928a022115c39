import { isAnswerableAt, toInstant, type DoseEvent, type Instant } from '@glomera/shared';
import type { RecordStore } from '../records/record-store';

export interface DoseAnswer {
  /** `pending` is Undo. */
  status: DoseEvent['status'];
  tappedAt: number;
  /** When a missed dose was taken, if not at the tap. */
  actedAt?: Instant;
}

export function withAnswer(dose: DoseEvent, { status, tappedAt, actedAt }: DoseAnswer): DoseEvent {
  const answeredAt = toInstant(tappedAt);
  return {
    ...dose,
    status,
    answeredAt,
    actedAt: status === 'pending' ? null : (actedAt ?? answeredAt),
  };
}

/**
 * Answers the doses that still have the status that the patient saw, so a second tap or a late
 * one on a notification overwrites nothing. Resolves with those that it answered.
 */
export function answerDoses(
  records: RecordStore,
  seen: Pick<DoseEvent, 'id' | 'status'>[],
  answer: DoseAnswer,
): Promise<DoseEvent[]> {
  return records.edit(async (editor) => {
    const answered: DoseEvent[] = [];
    for (const { id, status } of seen) {
      const dose = await editor.get('dose', id);
      if (dose?.status === status && isAnswerableAt(dose, answer.tappedAt))
        answered.push(withAnswer(dose, answer));
    }
    await editor.write(answered.map((data) => ({ kind: 'dose', id: data.id, data })));
    return answered;
  });
}

export async function findDoses(records: RecordStore, ids: string[]): Promise<DoseEvent[]> {
  const found = await Promise.all(ids.map((id) => records.get('dose', id)));
  return found.filter((dose) => dose !== null);
}
