import { dayOf, formatSpan } from '@congress/core/time/clock.js';
import { quote } from '../report.js';

/** Calls `onClash(booking, other)` once for each booking that starts during one of the same holder in another session. */
function findClashes(bookings, onClash) {
  const timed = bookings
    .map((booking) => ({ booking, from: Date.parse(booking.start), to: Date.parse(booking.end) }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
  // For each holder, the booking that ends last, and the one that ends last in any other session.
  const latest = new Map();
  for (const current of timed) {
    const { holder, session } = current.booking;
    const held = latest.get(holder) ?? [];
    const other = held.find(({ booking, to }) => booking.session !== session && to > current.from);
    if (other) onClash(current.booking, other.booking);
    const [last, ...rest] = [...held, current].sort((a, b) => b.to - a.to);
    latest.set(holder, [last, ...rest.filter(({ booking }) => booking.session !== last.booking.session).slice(0, 1)]);
  }
}

function warnOfClashes(bookings, holders, advice) {
  const names = new Map(holders.map(({ id, nameJa }) => [id, nameJa]));
  findClashes(bookings, ({ holder, row, field, start, end }, other) => {
    const { sheet } = other.row.place(other.field);
    row.warn(
      field,
      `${quote(names.get(holder))} is booked twice on ${dayOf(start)}: here at ${formatSpan(start, end)}, and in ${sheet} row ${other.row.number} at ${formatSpan(other.start, other.end)}. ${advice}`,
    );
  });
}

/** Warns of a room, a chair or a speaker that is in two sessions at once. */
export function checkBookings({ sessions, talks, rooms, people }) {
  const ofSessions = (list, field) =>
    sessions.flatMap(({ row, session }) =>
      session[list].map((holder) => ({ holder, row, field, session, start: session.start, end: session.end })),
    );
  const speakers = talks
    .filter(({ talk, session }) => session && !talk.withdrawn)
    .flatMap(({ row, talk, session }) => {
      const times = { start: talk.start ?? session.start, end: talk.end ?? session.end };
      const field = row.has('authors') ? 'authors' : 'authorsEn';
      return talk.speakerIds.map((holder) => ({ holder, row, field, session, ...times }));
    });
  warnOfClashes(ofSessions('roomIds', 'room'), rooms, 'Check the times, unless they share the room.');
  warnOfClashes(
    [...ofSessions('chairIds', 'chairs'), ...speakers],
    people,
    'Check the times, or add #2 to a namesake.',
  );
}
