import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const { Success, Warning, Error } = NotificationFeedbackType;

/** Tells the hand how something went. */
export const buzz = (tone: 'good' | 'warn' | 'bad'): void =>
  void notificationAsync({ good: Success, warn: Warning, bad: Error }[tone]);
