import { localDay, SECOND_MS, type Locale } from '@glomera/shared';
import { createStore } from 'zustand/vanilla';
import type { ScheduleState } from '../../domain/doses/plan-doses';
import { planReminders } from '../../domain/doses/plan-reminders';
import { RetryingTask } from '../../domain/retrying-task';
import { translator } from '../../i18n/translator';
import type {
  NotificationPermission,
  NotificationResponse,
} from '../../platform/notifications-port';
import type { Ports } from '../../platform/ports';
import type { CoreAccount } from '../../session/core-account';
import { planOrderedTests } from '../../storage/doses/ordered-tests';
import type { ScheduleKeeper } from '../../storage/doses/schedule-keeper';
import { Setting } from '../../storage/setting';
import { Alarms } from './alarms';
import type { Wording } from './reminder-text';

export const TEST_DELAY_SECONDS = 10;
const PLACES_FOR_THE_TEST = 1;

export const showsDrugNames = new Setting('reminder-names', false);
const hasAskedPermission = new Setting('reminder-permission-asked', false);

export type ReminderPorts = Pick<Ports, 'clock' | 'device' | 'notifications'>;

export interface ReminderStatus {
  /** Null until the phone has been asked. */
  permission: NotificationPermission | null;
  /** Whether any dose is still to come. */
  isNeeded: boolean;
  setUntil: number | null;
  hasFailed: boolean;
  /** The last tap on a notification, until a screen has shown its result. */
  response: NotificationResponse | null;
}

export class ReminderService {
  readonly status = createStore<ReminderStatus>(() => ({
    permission: null,
    isNeeded: false,
    setUntil: null,
    hasFailed: false,
    response: null,
  }));

  /** The one place where doses are planned and reminders armed, a round at a time. */
  readonly rebuild = new RetryingTask(async () => {
    try {
      await this.round();
      this.status.setState({ hasFailed: false });
    } catch (error) {
      this.status.setState({ hasFailed: true });
      throw error;
    }
  });

  private readonly alarms: Alarms;
  private preparedFor: Locale | null = null;

  constructor(
    private readonly account: CoreAccount,
    private readonly schedule: ScheduleKeeper,
    private readonly ports: ReminderPorts,
  ) {
    this.alarms = new Alarms(ports.notifications, ports.clock);
  }

  async requestPermission(): Promise<void> {
    await this.ports.notifications.requestPermission();
    await hasAskedPermission.set(this.account.vault, true);
    await this.rebuild.run();
  }

  sendTest(): Promise<void> {
    const t = translator(this.account.profile.user.getState().locale);
    return this.ports.notifications.schedule({
      id: 'test',
      at: this.ports.clock.now() + TEST_DELAY_SECONDS * SECOND_MS,
      title: t('reminders.alert.test'),
      body: t('reminders.alert.testBody'),
      doseIds: [],
    });
  }

  stop(): void {
    this.rebuild.stop();
    this.alarms.stop();
  }

  private async round(): Promise<void> {
    const { locale, timeZone } = this.account.profile.user.getState();
    const wording = { locale, showsNames: await showsDrugNames.get(this.account.vault) };
    let state: ScheduleState | undefined;
    try {
      await planOrderedTests(this.account, localDay(this.ports.clock.now(), timeZone));
      state = await this.schedule.refresh();
    } finally {
      // A phone with no room to store new doses must still ring for them.
      await this.arm(state ?? (await this.schedule.draft()), wording);
    }
  }

  private async arm(state: ScheduleState, wording: Wording): Promise<void> {
    const plan = planReminders(state, this.ports.notifications.capacity - PLACES_FOR_THE_TEST);

    await this.prepare(wording.locale);
    const permission = await this.readPermission();
    if (permission !== this.status.getState().permission) this.alarms.forget();
    this.status.setState({ permission, isNeeded: plan.upcoming.length > 0 });

    // Armed without permission too: it can be granted in the settings while the app is closed.
    await this.alarms.follow(plan, wording);
    this.status.setState({ setUntil: plan.setUntil });
  }

  private async prepare(locale: Locale): Promise<void> {
    if (locale === this.preparedFor) return;
    const t = translator(locale);
    const labels = {
      channel: t('reminders.channel'),
      take: t('doses.take'),
      skip: t('doses.skip'),
    };
    await this.ports.notifications.prepare(labels);
    this.preparedFor = locale;
  }

  /** After one refusal the way back is the phone's settings, also where it would ask again. */
  private async readPermission(): Promise<NotificationPermission> {
    const permission = await this.ports.notifications.permission();
    const wasRefused =
      permission === 'askable' && (await hasAskedPermission.get(this.account.vault));
    return wasRefused ? 'denied' : permission;
  }
}
