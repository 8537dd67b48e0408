import { isPlanned } from '@congress/core/schedule/day.js';
import { hasNotifications } from '../../platform/notifications.js';
import { selectDay } from '../folder/day.js';
import { selectSetting } from '../settings.js';

/** How long before an item to remind: 0 for off, and undefined if reminders were never asked for. */
export const selectReminderMinutes = (state) => selectSetting(state, 'reminderMinutes');

/** The `alarms` of wantedEvents for a browser's calendar file. A phone has notifications, and would ring twice. */
export function selectAlarms(state) {
  const minutes = !hasNotifications && selectReminderMinutes(state);
  const planned = minutes ? selectDay(state).filter(isPlanned) : [];
  return new Map(planned.map(({ favorite }) => [favorite.id, minutes]));
}
