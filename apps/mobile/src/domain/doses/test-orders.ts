import type { Day, Instruction, LabDay } from '@glomera/shared';
import type { RecordEdit } from '../../storage/records/record-edit';

/**
 * Turns a doctor's dated tacrolimus orders into lab days, which sync like any record. A phone
 * acts only on a newer revision than the lab day has, so one that is behind undoes nothing.
 */
export function followTestOrders(
  instructions: Instruction[],
  labDays: LabDay[],
  today: Day,
): RecordEdit<'labDay'>[] {
  return instructions.flatMap((order): RecordEdit<'labDay'>[] => {
    const { id, revision: orderRevision, withdrawnAt } = order;
    const known = labDays.find((labDay) => labDay.id === id);
    const day = order.isTacrolimusTest && !withdrawnAt ? order.testDate : null;
    const edit = { kind: 'labDay', id, generatedFrom: withdrawnAt ?? order.revisedAt } as const;
    if (!known) return day && day >= today ? [{ ...edit, data: { day, orderRevision } }] : [];

    const isNews = withdrawnAt ? !known.cancelled : orderRevision > (known.orderRevision ?? 0);
    if (!isNews) return [];
    if (!day) return [{ ...edit, data: { ...known, orderRevision, cancelled: true } }];
    const drawnAt = day === known.day ? known.drawnAt : null;
    return [{ ...edit, data: { day, orderRevision, drawnAt } }];
  });
}
