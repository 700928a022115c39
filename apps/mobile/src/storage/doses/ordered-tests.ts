import { addDays, daySortTime, type Day } from '@glomera/shared';
import { followTestOrders } from '../../domain/doses/test-orders';
import { allInstructionsIn } from '../chat/instructions';
import type { ScheduleSource } from './schedule-state';

/** Plans, moves or cancels a lab day for each of the doctor's tacrolimus orders. */
export function planOrderedTests({ vault, records }: ScheduleSource, today: Day): Promise<void> {
  return records.edit(async (editor) => {
    const instructions = await allInstructionsIn(vault, editor.transaction);
    const labDays = await editor.list('labDay', { from: daySortTime(addDays(today, -1)) });
    await editor.write(followTestOrders(instructions, labDays, today));
  });
}
