import {
  isLeftToApply,
  newestDoseOrders,
  type DoseChange,
  type Instruction,
} from '@glomera/shared';
import { useRecords } from '../../session/use-local-query';
import { liveInstructions } from '../../storage/chat/instructions';
import type { Vault } from '../../storage/vault';
import { useToday } from '../../ui/clock';
import { useInstructions } from '../instructions/use-instructions';

export type LiveOrder = Instruction & { doseChange: DoseChange };

export async function newestOrderFor(
  vault: Vault,
  medicationId: string,
): Promise<LiveOrder | undefined> {
  const orders = newestDoseOrders(await liveInstructions(vault));
  return orders.find(({ doseChange }) => doseChange.medicationId === medicationId);
}

/** The dose changes that the patient has acknowledged and not yet saved. */
export function useUnappliedOrders(): LiveOrder[] {
  const today = useToday();
  const medications = useRecords('medication').data ?? [];
  const instructions = (useInstructions().data ?? []).map(({ instruction }) => instruction);
  return newestDoseOrders(instructions).filter((order) => {
    const medication = medications.find(({ id }) => id === order.doseChange.medicationId);
    return order.status === 'acknowledged' && isLeftToApply(order, medication, today);
  });
}
