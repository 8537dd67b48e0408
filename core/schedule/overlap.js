// The one rule for being in two places at once. The importer, staff's edits and the attendee's day all go by it.

const POSTER = /ポスター|示説|\be?posters?\b/i;

/** Whether a session shows posters, by its title or the name of its category. */
export const isPosterSession = (session, category) =>
  POSTER.test([category?.nameJa, category?.nameEn, session.titleJa, session.titleEn].join(' ').normalize('NFKC'));

/** `{from, to}` in milliseconds, of anything with program times. */
export const spanOf = ({ start, end }) => ({ from: Date.parse(start), to: Date.parse(end) });

/**
 * Two bookings `{from, to, use}` collide when they share a moment and are for different uses. One that starts as the
 * other ends does not, nor does one of no length. A talk's use is its session, so it never collides with that.
 */
export const collide = (a, b) => a.use !== b.use && Math.max(a.from, b.from) < Math.min(a.to, b.to);

/**
 * Calls `onClash(booking, other)` once for each booking `{holder, use, start, end}` that starts during another one of
 * the same holder, such as a room or a person, and collides with it.
 */
export function findClashes(bookings, onClash) {
  const timed = bookings
    .map((booking) => ({ booking, use: booking.use, ...spanOf(booking) }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
  // For each holder, the booking that ends last, and the one that ends last for any other use.
  const latest = new Map();
  for (const current of timed) {
    const { holder } = current.booking;
    const held = latest.get(holder) ?? [];
    const other = held.find((earlier) => collide(earlier, current));
    if (other) onClash(current.booking, other.booking);
    const [last, ...rest] = [...held, current].sort((a, b) => b.to - a.to);
    latest.set(holder, [last, ...rest.filter(({ use }) => use !== last.use).slice(0, 1)]);
  }
}
