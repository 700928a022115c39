import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { expoNotifications as port } from './notifications';

// The mock takes its shape from the real package, which has to load: not as in Expo Go, and without
// the Android modules that the preset lacks.
jest.mock('expo-notifications');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));

const expo = jest.mocked(Expo);
const isAndroid = Platform.OS === 'android';
const reminder = {
  id: 'reminder-1',
  at: 1_800_000_000_000,
  title: 'Time',
  body: 'Due',
  doseIds: ['a'],
};
const response = (actionIdentifier, data) => ({
  actionIdentifier,
  notification: { request: { content: { data } } },
});

beforeEach(() => jest.resetAllMocks());

it('stays within what the system keeps', () => {
  expect(port.capacity).toBeLessThanOrEqual(isAndroid ? 499 : 64);
});

it('schedules a sounding, time-sensitive reminder with buttons that wake the app', async () => {
  await port.prepare({ channel: 'Reminders', take: 'Take', skip: 'Skip' });
  await port.schedule(reminder);
  const [category, actions] = expo.setNotificationCategoryAsync.mock.lastCall;
  const [request] = expo.scheduleNotificationAsync.mock.lastCall;

  expect(category).not.toMatch(/[:-]/);
  expect(actions).toEqual([
    { identifier: 'take', buttonTitle: 'Take', options: { opensAppToForeground: true } },
    { identifier: 'skip', buttonTitle: 'Skip', options: { opensAppToForeground: true } },
  ]);
  expect(request).toMatchObject({
    identifier: reminder.id,
    content: {
      categoryIdentifier: category,
      data: { doseIds: ['a'] },
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', date: reminder.at },
  });
  expect(expo.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [[request.trigger.channelId, { importance: Expo.AndroidImportance.HIGH }]] : [],
  );
});

it('rings while the app is open', async () => {
  await port.prepare({ channel: '', take: '', skip: '' });
  const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('puts no buttons on a notice with no doses', async () => {
  await port.schedule({ ...reminder, doseIds: [] });
  expect(expo.scheduleNotificationAsync.mock.lastCall[0].content).not.toHaveProperty(
    'categoryIdentifier',
  );
});

it.each([
  ['iOS before asking', 'undetermined', false, true, 'askable'],
  ['Android 13 before asking', 'denied', false, true, 'askable'],
  ['Android 13 with notifications switched off', 'denied', true, true, 'denied'],
  ['a refusal', 'denied', false, false, 'denied'],
  ['consent', 'granted', true, true, 'granted'],
])('reads the permission of %s', async (_, status, granted, canAskAgain, permission) => {
  expo.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  expect(await port.permission()).toBe(permission);
});

it.each(['NONE', 'LOW'])('counts an Android channel of importance %s as denied', async (level) => {
  expo.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  expo.getNotificationChannelAsync.mockResolvedValue({ importance: Expo.AndroidImportance[level] });
  expect(await port.permission()).toBe(isAndroid ? 'denied' : 'granted');
});

it('lists and removes what is waiting and what is on show', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'waiting' }]);
  expo.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'shown' } }]);
  expect(await port.ids()).toEqual(['waiting', 'shown']);

  await port.remove('shown');
  await port.removeAll();
  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('shown');
  expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('shown');
  expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the tap that started the app once, and then each later one', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  expo.getLastNotificationResponse.mockReturnValue(response('take', { doseIds: ['a'] }));
  expo.clearLastNotificationResponse.mockImplementation(() =>
    expo.getLastNotificationResponse.mockReturnValue(null),
  );

  port.onResponse(listener)();
  port.onResponse(listener);
  expo.addNotificationResponseReceivedListener.mock.lastCall[0](
    response(Expo.DEFAULT_ACTION_IDENTIFIER, null),
  );

  expect(remove).toHaveBeenCalledTimes(1);
  expect(listener.mock.calls.flat()).toEqual([
    { action: 'take', doseIds: ['a'] },
    { action: 'open', doseIds: [] },
  ]);
});
