// Stands where expo-calendar's Swift and Kotlin module does, with the differences between the two that its sources
// show. The library's own JavaScript runs unchanged above it. Put it in place with:
//
//   jest.mock('<path to>/expo-calendar/src/legacy/ExpoCalendar', () => require('<this file>').nativeModule);
import { Platform } from 'react-native';

const isIos = () => Platform.OS === 'ios';
const failure = (name) => Object.assign(new Error(name), { code: `${isIos() ? 'ERR' : 'E'}_${name}` });

/** The phone as tests see and set it. `answer` is what the user will tap when asked for permission. */
export const phone = {
  reset() {
    Object.assign(phone, { permission: 'undetermined', answer: 'granted', prompts: 0, events: [], lastId: 0 });
    phone.calendars = [
      { id: 'holidays', allowsModifications: false, isPrimary: true },
      { id: 'shared', allowsModifications: true },
      { id: 'own', allowsModifications: true, isPrimary: true },
    ];
  },
};
phone.reset();

const guarded =
  (run) =>
  async (...parameters) => {
    if (phone.permission !== 'granted') throw failure('MISSING_PERMISSIONS');
    return run(...parameters);
  };

const byId = (id) => phone.events.find((event) => event.id === id);

function create(details) {
  if (!phone.calendars.find(({ id }) => id === details.calendarId)?.allowsModifications) {
    throw failure('EVENT_NOT_SAVED');
  }
  phone.lastId += 1;
  phone.events.push({ alarms: [], ...details, id: String(phone.lastId) });
  return String(phone.lastId);
}

const ExpoCalendar = {
  async requestCalendarPermissionsAsync() {
    if (phone.permission === 'undetermined') {
      phone.prompts += 1;
      phone.permission = phone.answer;
    }
    return ExpoCalendar.getCalendarPermissionsAsync();
  },

  getCalendarPermissionsAsync: async () => ({ status: phone.permission, granted: phone.permission === 'granted' }),

  getCalendarsAsync: guarded((type) => {
    // Without a type iOS also wants the Reminders permission, which the app never has.
    if (isIos() && type !== 'event') throw failure('MISSING_PERMISSIONS');
    return phone.calendars.map(({ isPrimary, ...calendar }) => (isIos() ? calendar : { ...calendar, isPrimary }));
  }),

  ...(isIos() && { getDefaultCalendarAsync: guarded(() => phone.calendars[phone.calendars.length - 1]) }),

  getEventsAsync: guarded((from, to, calendarIds) =>
    phone.events.filter(
      (event) => calendarIds.includes(event.calendarId) && event.startDate >= from && event.endDate <= to,
    ),
  ),

  getEventByIdAsync: guarded((id) => {
    if (!byId(id)) throw failure('EVENT_NOT_FOUND');
    return { ...byId(id) };
  }),

  saveEventAsync: guarded((details) => {
    // Android takes anything with a calendarId for a new event.
    if (!details.id || (!isIos() && details.calendarId)) return create(details);
    if (!byId(details.id) && isIos()) throw failure('EVENT_NOT_FOUND');
    const cleared = { alarms: [], ...(isIos() && { title: '', location: '', notes: '' }) };
    Object.assign(byId(details.id) ?? {}, cleared, details);
    return details.id;
  }),

  deleteEventAsync: guarded(({ id }) => {
    if (!byId(id) && !isIos()) throw failure('EVENT_NOT_DELETED');
    phone.events = phone.events.filter((event) => event.id !== id);
  }),
};

export const nativeModule = { __esModule: true, default: ExpoCalendar };
