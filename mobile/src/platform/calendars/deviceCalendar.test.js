import { deviceCalendar } from './deviceCalendar.js';
import { phone } from './testing/nativeCalendar.js';

jest.mock(
  '../../../../node_modules/expo-calendar/src/legacy/ExpoCalendar',
  () => require('./testing/nativeCalendar.js').nativeModule,
);

const event = {
  key: 'abc123',
  title: 'シンポジウム1',
  location: '第1会場',
  notes: 'O-1 心不全',
  start: '2027-07-17T08:30:00+09:00',
  end: '2027-07-17T10:00:00+09:00',
  timeZone: 'Asia/Tokyo',
};
const moved = { ...event, start: '2027-07-17T09:30:00+09:00' };

const open = () => deviceCalendar.open({ days: ['2027-07-17', '2027-07-18'] }, { mayAsk: true });
const save = async (step) => (await (await open()).save({ mayAdd: true, ...step })).eventId;
const remove = async (step) => (await open()).remove(step);

beforeEach(phone.reset);

test("an event goes to the user's own calendar", async () => {
  await save({ event });
  expect(phone.events).toMatchObject([
    { calendarId: 'own', startDate: '2027-07-16T23:30:00.000Z', timeZone: 'Asia/Tokyo', endTimeZone: 'Asia/Tokyo' },
  ]);
});

test('a phone with no writable calendar says so', async () => {
  phone.calendars.length = 1;
  await expect(open()).rejects.toMatchObject({ reason: 'noCalendar' });
});

test("a rewrite keeps the event's other fields and the reminder that the user set", async () => {
  const eventId = await save({ event });
  phone.events[0].alarms = [{ relativeOffset: -15 }];
  expect(await save({ event: moved, eventId })).toBe(eventId);
  expect(phone.events).toMatchObject([
    {
      title: event.title,
      location: '第1会場',
      startDate: '2027-07-17T00:30:00.000Z',
      alarms: [{ relativeOffset: -15 }],
    },
  ]);
});

test('a rewrite keeps what the user added to the title, the place and the notes', async () => {
  const eventId = await save({ event });
  const [held] = phone.events;
  Object.assign(held, {
    title: `★ ${held.title}`,
    location: `${held.location} 前列`,
    notes: `Ask\n${held.notes}\nDr. Sato`,
  });
  await save({ event: { ...moved, location: '第2会場', notes: 'O-2 心不全' }, eventId, written: event });
  expect(phone.events).toMatchObject([
    { title: '★ シンポジウム1', location: '第2会場 前列', notes: 'Ask\nO-2 心不全\n\nref:abc123\nDr. Sato' },
  ]);
});

test('an unchanged event keeps what the user wrote in it', async () => {
  const eventId = await save({ event });
  phone.events[0].title = 'Sit at the front';
  await save({ event, eventId, unchanged: true });
  expect(phone.events).toMatchObject([{ title: 'Sit at the front' }]);
});

test('an event that the user deleted is made anew, and removing it is no error', async () => {
  const eventId = await save({ event });
  phone.events = [];
  await remove({ event, eventId });
  expect(await save({ event, eventId, unchanged: true })).not.toBe(eventId);
  expect(phone.events).toHaveLength(1);
});

test("an id that now names somebody else's event leaves that event alone", async () => {
  const dentist = { id: '7', calendarId: 'own', title: 'Dentist', notes: null };
  phone.events = [{ ...dentist }];
  await remove({ event, eventId: '7' });
  await save({ event, eventId: '7' });
  expect(phone.events).toEqual([dentist, expect.objectContaining({ title: event.title })]);
});

test('an event from an earlier install is taken over, not repeated', async () => {
  const eventId = await save({ event });
  expect(await save({ event: moved, eventId: null })).toBe(eventId);
  expect(phone.events).toHaveLength(1);
});
