// expo-notifications in memory, for the device in use. It refuses more than iOS would keep.
import { device } from './device.js';

const center = () => device().notifications;
const permission = () => ({ granted: center().permission === 'granted' });
const listed = (requests) => [...requests.values()];

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => permission();

export async function requestPermissionsAsync() {
  center().permission ??= center().answer;
  return permission();
}

export const setNotificationChannelAsync = async () => null;
export const getAllScheduledNotificationsAsync = async () => listed(center().scheduled);
export const cancelScheduledNotificationAsync = async (id) => void center().scheduled.delete(id);
export const getPresentedNotificationsAsync = async () => listed(center().shown).map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => void center().shown.delete(id);

export async function scheduleNotificationAsync(request) {
  if (center().scheduled.size >= 64) throw new Error('iOS would drop this one');
  center().scheduled.set(request.identifier, request);
}

export function setNotificationHandler() {}
export function clearLastNotificationResponse() {}
export const getLastNotificationResponse = () => null;

export function addNotificationResponseReceivedListener(listener) {
  center().tap = (request) => listener({ notification: { request } });
  return { remove() {} };
}
