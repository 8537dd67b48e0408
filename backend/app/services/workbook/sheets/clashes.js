import { findClashes, isPosterSession } from '@congress/core/schedule/overlap.js';
import { dayOf, formatSpan } from '@congress/core/time/clock.js';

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
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const ofSessions = (list, fieldOf, useOf = (session) => session) =>
    sessions.flatMap(({ row, session }) => {
      const booking = { row, use: useOf(session), start: session.start, end: session.end };
      return session[list].map((holder) => ({ holder, field: fieldOf(row, holder), ...booking }));
    });
  const inRooms = ofSessions(
    'roomIds',
    () => 'room',
    (session) => (isPosterSession(session, categoriesById.get(session.categoryId)) ? 'posters' : session),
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
