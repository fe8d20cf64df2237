/** Mock of expo-notifications that behaves like iOS or like Android 13, by `Platform.OS`. */
import type { NotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

interface NotificationRequest {
  identifier: string;
  content: { title: string; body: string; data: Record<string, unknown> };
  trigger: { type: string; date: Date; channelId?: string };
}

interface NotificationResponse {
  notification: { request: { content: { data: Record<string, unknown> } } };
}

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};
export const SchedulableTriggerInputTypes = { DATE: 'date' };

function createSystemState() {
  return {
    /** What the user selects in the permission prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    promptCount: 0,
    permission: 'undetermined' as 'granted' | 'denied' | 'undetermined',
    channels: new Map<string, { name: string; importance: number }>(),
    requests: new Map<string, NotificationRequest>(),
    handler: null as NotificationHandler | null,
    lastResponse: null as NotificationResponse | null,
    listeners: new Set<(response: NotificationResponse) => void>(),
  };
}

/** The operating system's notification state. Tests read and modify it. */
export const notificationSystem = createSystemState();

export function resetNotificationSystem() {
  Object.assign(notificationSystem, createSystemState());
}

/** Simulates a tap on a notification with `data`. With no listener yet, this is a cold start. */
export function tapNotification(data: Record<string, unknown>) {
  const response = { notification: { request: { content: { data } } } };
  notificationSystem.lastResponse = response;
  notificationSystem.listeners.forEach((listener) => listener(response));
}

export const getPermissionsAsync = jest.fn(async () => {
  const { permission } = notificationSystem;
  const granted = permission === 'granted';
  // Android reports "denied" before the first prompt.
  return { granted, status: Platform.OS === 'android' && !granted ? 'denied' : permission };
});

export async function requestPermissionsAsync() {
  if (notificationSystem.permission === 'undetermined') {
    notificationSystem.promptCount += 1;
    notificationSystem.permission = notificationSystem.promptAnswer;
  }
  return getPermissionsAsync();
}

/** An existing channel keeps the importance that the user selected in system settings. */
export const setNotificationChannelAsync = jest.fn(
  async (channelId: string, channel: { name: string; importance: number }) => {
    const { channels } = notificationSystem;
    if (!channels.has(channelId)) channels.set(channelId, { ...channel });
    return channels.get(channelId) ?? null;
  },
);

export async function scheduleNotificationAsync(request: NotificationRequest) {
  notificationSystem.requests.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  notificationSystem.requests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationSystem.requests.values()];
}

export function setNotificationHandler(handler: NotificationHandler) {
  notificationSystem.handler = handler;
}

export function getLastNotificationResponse() {
  return notificationSystem.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationSystem.lastResponse = null;
}

export function addNotificationResponseReceivedListener(
  listener: (response: NotificationResponse) => void,
) {
  notificationSystem.listeners.add(listener);
  return { remove: () => notificationSystem.listeners.delete(listener) };
}
