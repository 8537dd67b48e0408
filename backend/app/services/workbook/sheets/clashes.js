import { dayOf, formatSpan } from '@congress/core/time/clock.js';

const POSTER = /ポスター|示説|\be?posters?\b/i;

/** Calls `onClash(booking, other)` once for each booking that starts during one of the same holder for another `use`. */
function findClashes(bookings, onClash) {
  const timed = bookings
    .map((booking) => ({ booking, from: Date.parse(booking.start), to: Date.parse(booking.end) }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
  // For each holder, the booking that ends last, and the one that ends last for any other use.
  const latest = new Map();
  for (const current of timed) {
    const { holder, use } = current.booking;
    const held = latest.get(holder) ?? [];
    const other = held.find(({ booking, to }) => booking.use !== use && to > current.from);
    if (other) onClash(current.booking, other.booking);
    const [last, ...rest] = [...held, current].sort((a, b) => b.to - a.to);
    latest.set(holder, [last, ...rest.filter(({ booking }) => booking.use !== last.booking.use).slice(0, 1)]);
  }
}

function warnOfClashes(bookings, holders, code) {
  const names = new Map(holders.map(({ id, nameJa }) => [id, nameJa]));
  findClashes(bookings, ({ holder, row, field, start, end }, other) => {
    row.warn(field, code, {
      name: names.get(holder),
      day: dayOf(start),
      span: formatSpan(start, end),
      otherSheet: other.row.place(other.field).sheet,
      otherRow: other.row.number,
      otherSpan: formatSpan(other.start, other.end),
    });
  });
}

/** Warns of a room, a chair or a speaker that is in two sessions at once. Poster sessions may share their hall. */
export function checkBookings({ sessions, talks, rooms, categories, cast }) {
  const categoryNames = new Map(categories.map(({ id, nameJa, nameEn }) => [id, `${nameJa} ${nameEn}`]));
  const isPoster = ({ categoryId, titleJa, titleEn }) =>
    POSTER.test(`${categoryNames.get(categoryId)} ${titleJa} ${titleEn}`.normalize('NFKC'));
  const ofSessions = (list, fieldOf, useOf = (session) => session) =>
    sessions.flatMap(({ row, session }) => {
      const booking = { row, use: useOf(session), start: session.start, end: session.end };
      return session[list].map((holder) => ({ holder, field: fieldOf(row, holder), ...booking }));
    });
  const inRooms = ofSessions(
    'roomIds',
    () => 'room',
    (session) => (isPoster(session) ? 'posters' : session),
  );
  const speakers = talks
    .filter(({ talk, session }) => session && !talk.withdrawn)
    .flatMap(({ row, talk, session }) => {
      const times = { start: talk.start ?? session.start, end: talk.end ?? session.end };
      return talk.speakerIds.map((holder) => ({
        holder,
        row,
        field: cast.fieldOf(row, holder),
        use: session,
        ...times,
      }));
    });
  warnOfClashes(inRooms, rooms, 'room_booked_twice');
  warnOfClashes([...ofSessions('chairIds', cast.fieldOf), ...speakers], cast.people, 'person_booked_twice');
}
