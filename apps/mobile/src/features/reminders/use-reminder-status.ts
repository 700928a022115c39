import { useStore } from 'zustand';
import { useAccount } from '../../session/app-context';
import type { ReminderStatus } from './reminder-service';

export function useReminderStatus<Field extends keyof ReminderStatus>(
  field: Field,
): ReminderStatus[Field] {
  return useStore(useAccount().reminders.status, (status) => status[field]);
}
