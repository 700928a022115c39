import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  select: (): void => void selectionAsync(),
  save: (): void => void notificationAsync(NotificationFeedbackType.Success),
  warn: (): void => void notificationAsync(NotificationFeedbackType.Warning),
};
