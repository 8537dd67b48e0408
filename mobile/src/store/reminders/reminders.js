// Keeps a phone's notifications equal to wantedReminders. The phone is asked what it holds, so nothing is remembered here.
import { planReminders, wantedReminders } from '@congress/core/schedule/reminders.js';
import { i18n } from '../../locales/i18n.js';
import { hasNotifications, notifications } from '../../platform/notifications.js';
import { createTurns } from '../../utils/inTurn.js';
import { cameToForeground } from '../connection.js';
import { selectDay } from '../folder/day.js';
import { folderRead, folderSwitched, recordsStored } from '../folder/folderSlice.js';
import { loadWholeFolder } from '../folder/folderThunks.js';
import { listen } from '../listen.js';
import { programOpened } from '../program/slice.js';
import { changeSetting, settingsSlice } from '../settings.js';
import { showToast } from '../toasts.js';
import { selectReminderMinutes } from './setting.js';

const inTurn = createTurns();

async function reschedule(state) {
  const instant = Date.now();
  const minutes = selectReminderMinutes(state);
  const wanted = minutes ? wantedReminders(selectDay(state), { minutes, language: i18n.language, instant }) : [];
  const { add, cancel } = planReminders(wanted, await notifications.scheduledIds(), instant);
  await notifications.cancel(cancel);
  await notifications.dismissOthers(wanted.map(({ id }) => id));
  if (add.length > 0 && (await notifications.isAllowed())) await notifications.schedule(add, i18n.t('reminders.title'));
}

/** Never rejects. What fails is told, and tried again at the next change or return to the app. */
const updateReminders = () => (dispatch, getState) =>
  inTurn(async () => {
    // A folder that is still being read would pass for an empty one.
    await dispatch(loadWholeFolder()).catch(() => {});
    await reschedule(getState());
  }).catch(() => dispatch(showToast({ text: i18n.t('reminders.failed'), tone: 'danger' })));

/** Whether the system lets reminders through. With `ask`, the user is asked if the system still does that. */
export async function mayNotify({ ask = false } = {}) {
  if (!hasNotifications) return true;
  return ask ? notifications.ask(i18n.t('reminders.title')) : notifications.isAllowed();
}

/** Gives false, with nothing changed, if permission is refused. 0 minutes turn reminders off. */
export const setReminderMinutes = (minutes) => async (dispatch) => {
  if (minutes > 0 && !(await mayNotify({ ask: true }).catch(() => false))) return false;
  await dispatch(changeSetting('reminderMinutes', minutes));
  return true;
};

export const startReminders = () => (dispatch, getState) => {
  if (!hasNotifications) return () => {};
  let stopWatching;
  function follow({ payload } = {}) {
    if (selectReminderMinutes(getState()) === undefined) return;
    // A note is stored several times a second while it is typed.
    if (payload?.entries?.every(({ kind }) => kind !== 'favorites')) return;
    stopWatching ??= notifications.watch();
    dispatch(updateReminders());
  }
  const { settingsChanged } = settingsSlice.actions;
  const causes = [programOpened, folderSwitched, folderRead, recordsStored, settingsChanged, cameToForeground];
  const stop = dispatch(listen(causes, follow));
  follow();
  return () => {
    stop();
    stopWatching?.();
  };
};
