import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { CalendarError } from './CalendarError.js';

const DAY = 86_400_000;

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

const eventsDuring = ({ days }, calendars) =>
  Calendar.getEventsAsync(
    calendars.map((calendar) => calendar.id),
    new Date(Date.parse(days[0]) - DAY),
    new Date(Date.parse(days[days.length - 1]) + 3 * DAY),
  );

/** What the user has added to the notes, below our mark. */
const additionsTo = ({ notes }, event) => notes.slice(notes.indexOf(markOf(event)) + markOf(event).length);

const detailsOf = (event, additions = '') => ({
  title: event.title,
  location: event.location,
  notes: `${event.notes}\n\n${markOf(event)}${additions}`,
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

  async open(program) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) throw new CalendarError('denied');
    const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    const writable = all.filter((calendar) => calendar.allowsModifications);
    if (writable.length === 0) throw new CalendarError('noCalendar');
    const [calendar, nearby] = await Promise.all([chooseCalendar(writable), eventsDuring(program, writable)]);

    // Looking by mark as well finds an event that an earlier install made, or a tablet that shares the calendar.
    async function find({ event, eventId }) {
      const remembered = eventId ? await eventById(eventId) : undefined;
      return isOurs(remembered, event) ? remembered : nearby.find((found) => isOurs(found, event));
    }

    return {
      async save(step) {
        const found = await find(step);
        if (!found) return Calendar.createEventAsync(calendar.id, detailsOf(step.event));
        if (step.unchanged) return found.id;
        const details = detailsOf(step.event, additionsTo(found, step.event));
        return Calendar.updateEventAsync(found.id, { ...details, ...userSettingsOf(found) });
      },
      async remove(step) {
        const found = await find(step);
        if (found) await Calendar.deleteEventAsync(found.id);
      },
      async close() {},
    };
  },
};
