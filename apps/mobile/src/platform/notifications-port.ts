import type { Unsubscribe } from './ports';

/** `askable`: not granted, but the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  /** Epoch milliseconds, in the future. */
  at: number;
  title: string;
  body: string;
  /** With any, the notification offers Take and Skip. */
  doseIds: string[];
}

export interface NotificationResponse {
  action: 'take' | 'skip' | 'open';
  doseIds: string[];
}

export interface NotificationLabels {
  channel: string;
  take: string;
  skip: string;
}

export interface Notifications {
  /** How many the system keeps scheduled. */
  capacity: number;
  /** Sets up the channel and the buttons. It comes before asking for permission or scheduling. */
  prepare(labels: NotificationLabels): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Those waiting for their time, and those on show. */
  ids(): Promise<string[]>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
  /** Also reports, once, the response that started the app. */
  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe;
}
