import type { Clock } from '@glomera/shared';
import { dequal } from 'dequal/lite';
import { REMINDER_ID_PREFIX, type ReminderPlan } from '../../domain/doses/plan-reminders';
import type { LocalNotification, Notifications } from '../../platform/notifications-port';
import { notificationOf, type Wording } from './reminder-text';

/** Brings the phone's notifications in line with a plan, touching only those that differ. */
export class Alarms {
  /** Empty at launch, so all are armed again: Android drops the alarms of a force-stopped app. */
  private armed = new Map<string, LocalNotification>();
  private isStopped = false;

  constructor(
    private readonly notifications: Notifications,
    private readonly clock: Clock,
  ) {}

  async follow({ upcoming, ringing }: ReminderPlan, wording: Wording): Promise<void> {
    const wanted = new Set([...upcoming, ...ringing].map(({ id }) => id));
    this.armed = new Map([...this.armed].filter(([id]) => wanted.has(id)));
    // Removing comes first, so that the phone's limit is never passed.
    for (const id of await this.notifications.ids()) {
      if (this.isStopped) return;
      if (id.startsWith(REMINDER_ID_PREFIX) && !wanted.has(id)) await this.notifications.remove(id);
    }
    const failures: unknown[] = [];
    for (const reminder of upcoming) {
      if (this.isStopped) return;
      const notification = notificationOf(reminder, wording);
      if (reminder.at <= this.clock.now() || dequal(this.armed.get(reminder.id), notification))
        continue;
      // One that the phone refuses must not cost those after it.
      await this.notifications.schedule(notification).then(
        () => this.armed.set(reminder.id, notification),
        (error) => failures.push(error),
      );
    }
    if (failures.length > 0) throw failures[0];
  }

  forget(): void {
    this.armed.clear();
  }

  stop(): void {
    this.isStopped = true;
  }
}
