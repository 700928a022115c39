import type {
  LocalNotification,
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@glomera/mobile/src/platform/notifications-port';
import type { Clock } from '@glomera/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** An iPhone's, the tighter of the two. */
const CAPACITY = 64;

interface NotificationCentreState {
  permission: NotificationPermission;
  labels: NotificationLabels | null;
  scheduled: LocalNotification[];
  shown: LocalNotification[];
  /** Set while the permission prompt is open. */
  answerPrompt: ((allow: boolean) => void) | null;
}

/** A phone's notification centre: the app's side is `port`, and the rest is the user's. */
export interface NotificationCentre {
  port: Notifications;
  state: StoreApi<NotificationCentreState>;
  /** Shows whatever has come due by the clock. */
  deliver(): void;
  respond(notification: LocalNotification, action: NotificationResponse['action']): void;
}

export function createNotificationCentre(
  clock: Clock,
  permission: NotificationPermission,
): NotificationCentre {
  const state = createStore<NotificationCentreState>(() => ({
    permission,
    labels: null,
    scheduled: [],
    shown: [],
    answerPrompt: null,
  }));
  const { getState, setState } = state;
  const without = (list: LocalNotification[], id: string) => list.filter((each) => each.id !== id);
  let listener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  const port: Notifications = {
    capacity: CAPACITY,
    prepare: async (labels) => setState({ labels }),
    permission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission !== 'askable') return;
      const allow = await new Promise<boolean>((answerPrompt) => setState({ answerPrompt }));
      setState({ permission: allow ? 'granted' : 'denied', answerPrompt: null });
    },
    async schedule(notification) {
      const scheduled = [...without(getState().scheduled, notification.id), notification];
      if (scheduled.length > CAPACITY) throw new Error('Too many notifications are scheduled.');
      setState({ scheduled: scheduled.sort((one, other) => one.at - other.at) });
    },
    ids: async () => [...getState().scheduled, ...getState().shown].map(({ id }) => id),
    remove: async (id) =>
      setState(({ scheduled, shown }) => ({
        scheduled: without(scheduled, id),
        shown: without(shown, id),
      })),
    removeAll: async () => setState({ scheduled: [], shown: [] }),
    onResponse(next) {
      listener = next;
      if (launchResponse) next(launchResponse);
      launchResponse = null;
      return () => (listener = null);
    },
  };

  return {
    port,
    state,
    deliver() {
      const { scheduled, shown, permission } = getState();
      const due = scheduled.filter(({ at }) => at <= clock.now());
      if (due.length === 0) return;
      setState({
        scheduled: scheduled.slice(due.length),
        shown: permission === 'granted' ? [...shown, ...due] : shown,
      });
    },
    respond({ id, doseIds }, action) {
      setState({ shown: without(getState().shown, id) });
      if (listener) listener({ action, doseIds });
      else launchResponse = { action, doseIds };
    },
  };
}
