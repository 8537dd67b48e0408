// Local notifications. No push token is ever asked for. The imports are named, so that the library first runs when
// a user turns reminders on.
import { createURL, openURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

/** Whether reminders come while the app is closed. */
export const hasNotifications = true;

const CHANNEL = 'reminders';
const PATHS = { session: 'sessions', talk: 'talks' };

// Android asks for permission only once the app has a channel. iOS has none, and passes over this.
const nameChannel = (name) => setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.HIGH });

function open(response) {
  const { type, targetId } = response?.notification.request.content.data ?? {};
  if (!PATHS[type]) return;
  clearLastNotificationResponse();
  openURL(createURL(`${PATHS[type]}/${encodeURIComponent(targetId)}`)).catch(() => {});
}

/** A reminder is one of wantedReminders, and its id names its notification. */
export const notifications = {
  isAllowed: async () => (await getPermissionsAsync()).granted,

  async ask(channelName) {
    await nameChannel(channelName);
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },

  scheduledIds: async () => (await getAllScheduledNotificationsAsync()).map((one) => one.identifier),

  async schedule(reminders, channelName) {
    if (reminders.length > 0) await nameChannel(channelName);
    for (const { id, at, title, body, type, targetId } of reminders) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { type, targetId } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
  },

  cancel: (ids) => Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id))),

  /** Takes those that have come off the lock screen, except for `keptIds`. */
  async dismissOthers(keptIds) {
    const shown = (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    await Promise.all(shown.filter((id) => !keptIds.includes(id)).map((id) => dismissNotificationAsync(id)));
  },

  /** Shows reminders over the open app too, and opens the item of one that is tapped. Returns a function that stops it. */
  watch() {
    const behavior = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false };
    setNotificationHandler({ handleNotification: async () => behavior });
    open(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
