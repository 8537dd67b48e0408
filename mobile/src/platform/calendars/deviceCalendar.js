import { spanOf } from '@congress/core/calendar/events.js';
import { rewriteTexts } from '@congress/core/calendar/rewrite.js';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { CalendarError } from './CalendarError.js';

// Event ids are the system's own. After a restore onto another phone ours may name somebody's dentist appointment,
// so an event counts as ours only while its notes carry this mark.
const markOf = (event) => `ref:${event.key}`;
const isOurs = (found, event) => Boolean(found?.notes?.includes(markOf(event)));

async function eventById(id) {
  try {
    return await Calendar.getEventAsync(id);
  } catch (error) {
    // ERR_EVENT_NOT_FOUND on iOS, E_EVENT_NOT_FOUND on Android.
    if (error.code?.endsWith('EVENT_NOT_FOUND')) return undefined;
    throw error;
  }
}

async function chooseCalendar(writable) {
  const preferred = Platform.OS === 'ios' ? await Calendar.getDefaultCalendarAsync().catch(() => undefined) : undefined;
  const visible = writable.filter((calendar) => calendar.isVisible !== false);
  return (
    writable.find((calendar) => calendar.id === preferred?.id) ??
    visible.find((calendar) => calendar.isPrimary) ??
    visible[0] ??
    writable[0]
  );
}

const detailsOf = (event, texts) => ({
  ...texts,
  startDate: new Date(event.start),
  endDate: new Date(event.end),
  timeZone: event.timeZone,
  endTimeZone: event.timeZone,
  allDay: false,
});

// An update is not a patch: it drops the reminders that the user has set unless they are sent again.
const userSettingsOf = ({ alarms, availability }) => ({
  alarms: (alarms ?? []).map(({ relativeOffset, absoluteDate, method }) => ({ relativeOffset, absoluteDate, method })),
  availability,
});

export const deviceCalendar = {
  isFile: false,

  async open(program, { mayAsk }) {
    const { granted } = await (mayAsk
      ? Calendar.requestCalendarPermissionsAsync()
      : Calendar.getCalendarPermissionsAsync());
    if (!granted) throw new CalendarError('denied');
    const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    const writable = all.filter((calendar) => calendar.allowsModifications);
    if (writable.length === 0) throw new CalendarError('noCalendar');
    const ids = writable.map((calendar) => calendar.id);
    const [calendar, nearby] = await Promise.all([
      chooseCalendar(writable),
      Calendar.getEventsAsync(ids, ...spanOf(program)),
    ]);

    // Looking by mark as well finds an event that an earlier install made, or a tablet that shares the calendar.
    async function find({ event, eventId }) {
      const remembered = eventId ? await eventById(eventId) : undefined;
      return isOurs(remembered, event) ? remembered : nearby.find((found) => isOurs(found, event));
    }

    function create(event) {
      const texts = { title: event.title, location: event.location, notes: `${event.notes}\n\n${markOf(event)}` };
      return Calendar.createEventAsync(calendar.id, detailsOf(event, texts));
    }

    function rewrite(found, { event, written }) {
      const details = detailsOf(event, rewriteTexts(found, written, event));
      return Calendar.updateEventAsync(found.id, { ...details, ...userSettingsOf(found) });
    }

    return {
      async save(step) {
        const found = await find(step);
        if (!found) return step.mayAdd ? { outcome: 'added', eventId: await create(step.event) } : {};
        return step.unchanged ? { eventId: found.id } : { outcome: 'rewritten', eventId: await rewrite(found, step) };
      },
      async remove(step) {
        const found = await find(step);
        if (!found) return {};
        await Calendar.deleteEventAsync(found.id);
        return { outcome: 'removed' };
      },
      async close() {},
    };
  },
};
