import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationResponse, Notifications } from '../notifications-port';

const CHANNEL = 'doses';
const CATEGORY = 'dose';
const ACTIONS = ['take', 'skip'] as const;
const isAndroid = Platform.OS === 'android';

const doseIdsSchema = z.array(z.string()).catch([]);

function responseOf({
  actionIdentifier,
  notification,
}: Expo.NotificationResponse): NotificationResponse {
  return {
    action: ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
    doseIds: doseIdsSchema.parse(notification.request.content.data?.doseIds),
  };
}

export const expoNotifications: Notifications = {
  // Android throws at 500 alarms, and that count includes those of libraries.
  capacity: isAndroid ? 450 : 64,

  async prepare(labels) {
    // Without a handler, a reminder that comes while the app is open is not shown.
    Expo.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (isAndroid) {
      await Expo.setNotificationChannelAsync(CHANNEL, {
        name: labels.channel,
        importance: Expo.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    }
    await Expo.setNotificationCategoryAsync(
      CATEGORY,
      ACTIONS.map((identifier) => ({
        identifier,
        buttonTitle: labels[identifier],
        // An action that leaves a killed app closed never reaches JavaScript.
        options: { opensAppToForeground: true },
      })),
    );
  },

  async permission() {
    const { status, granted, canAskAgain } = await Expo.getPermissionsAsync();
    // Android 13 reports `denied` before it has asked, and `granted` with notifications off.
    if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'denied';
    const channel = isAndroid ? await Expo.getNotificationChannelAsync(CHANNEL) : null;
    return channel && channel.importance < Expo.AndroidImportance.DEFAULT ? 'denied' : 'granted';
  },

  async requestPermission() {
    await Expo.requestPermissionsAsync();
  },

  async schedule({ id, at, title, body, doseIds }) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { doseIds },
        sound: true,
        priority: Expo.AndroidNotificationPriority.MAX,
        interruptionLevel: 'timeSensitive',
        ...(doseIds.length > 0 && { categoryIdentifier: CATEGORY }),
      },
      trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  async ids() {
    const scheduled = await Expo.getAllScheduledNotificationsAsync();
    const shown = await Expo.getPresentedNotificationsAsync();
    return [...scheduled, ...shown.map(({ request }) => request)].map((each) => each.identifier);
  },

  async remove(id) {
    await Expo.cancelScheduledNotificationAsync(id);
    await Expo.dismissNotificationAsync(id);
  },

  async removeAll() {
    await Expo.cancelAllScheduledNotificationsAsync();
    await Expo.dismissAllNotificationsAsync();
  },

  onResponse(listener) {
    function report(response: Expo.NotificationResponse): void {
      Expo.clearLastNotificationResponse();
      listener(responseOf(response));
    }
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    const launch = Expo.getLastNotificationResponse();
    if (launch) report(launch);
    return () => subscription.remove();
  },
};
