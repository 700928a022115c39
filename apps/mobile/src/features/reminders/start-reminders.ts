import { doseStatusAt, HOUR_MS } from '@glomera/shared';
import { isOpenAt } from '../../domain/doses/dose-groups';
import type { NotificationResponse } from '../../platform/notifications-port';
import type { CoreAccount } from '../../session/core-account';
import { INSTRUCTIONS_TOPIC } from '../../storage/chat/instructions';
import { answerDoses, findDoses } from '../../storage/doses/dose-answers';
import { ScheduleKeeper } from '../../storage/doses/schedule-keeper';
import { settledAt } from '../../storage/doses/schedule-state';
import { pullState } from '../../storage/sync/pull';
import { ReminderService, showsDrugNames, type ReminderPorts } from './reminder-service';

const REBUILD_TOPICS = [
  'medication',
  'dose',
  'labDay',
  INSTRUCTIONS_TOPIC,
  pullState.name,
  showsDrugNames.name,
];

export interface DoseServices {
  schedule: ScheduleKeeper;
  reminders: ReminderService;
}

/** Records a tap on a notification, except where the patient has to be asked or warned first. */
async function recordResponse(
  { records }: CoreAccount,
  { action, doseIds }: NotificationResponse,
  tappedAt: number,
): Promise<void> {
  const open = (await findDoses(records, doseIds)).filter((dose) => isOpenAt(dose, tappedAt));
  if (action === 'take') {
    const inTime = open.filter((dose) => doseStatusAt(dose, tappedAt) === 'pending');
    await answerDoses(records, inTime, { status: 'taken', tappedAt });
  } else if (action === 'skip' && !open.some((dose) => dose.critical)) {
    await answerDoses(records, open, { status: 'skipped', tappedAt });
  }
}

/** Keeps a patient's doses planned and their reminders armed, with or without a screen. */
export function startReminders(account: CoreAccount, ports: ReminderPorts): DoseServices {
  const { vault, profile, sync } = account;
  const schedule = new ScheduleKeeper(account, ports.clock);
  const reminders = new ReminderService(account, schedule, ports);
  if (profile.user.getState().role !== 'patient') return { schedule, reminders };

  const rebuild = (): void => void reminders.rebuild.run();

  async function catchUp(): Promise<void> {
    const startedAt = ports.clock.now();
    rebuild();
    if (!(await sync.run()) || !(await reminders.rebuild.run())) return;
    // Without this mark the next plan only looks further back.
    await settledAt.set(vault, startedAt).catch(() => undefined);
  }

  async function respond(response: NotificationResponse): Promise<void> {
    // If the write fails, the screen lists the doses as unanswered.
    await recordResponse(account, response, ports.clock.now()).catch(() => undefined);
    reminders.status.setState({ response });
  }

  const whileLeftOpen = setInterval(catchUp, HOUR_MS);
  account.onClose(
    vault.onChange((topics) => REBUILD_TOPICS.some((topic) => topics.has(topic)) && rebuild()),
    profile.user.subscribe(rebuild),
    ports.device.onForegroundChange((inForeground) => inForeground && void catchUp()),
    ports.notifications.onResponse(respond),
    () => clearInterval(whileLeftOpen),
    () => reminders.stop(),
  );
  void catchUp();
  return { schedule, reminders };
}
