import { dayOf } from '../time/clock.js';

export const NO_FILTERS = Object.freeze({ days: [], categoryIds: [], roomIds: [] });

/** The values of one filter combine with OR, the three filters with AND. An empty filter lets everything through. */
export function filterSessions(program, filters) {
  const [days, categories, rooms] = [filters.days, filters.categoryIds, filters.roomIds].map((ids) => new Set(ids));
  return program.sessions.filter(
    (session) =>
      (!days.size || days.has(dayOf(session.start))) &&
      (!categories.size || categories.has(session.categoryId)) &&
      (!rooms.size || session.roomIds.some((id) => rooms.has(id))),
  );
}

/** Drops values that an update took out of the program, which would otherwise filter with no pill to turn off. */
export const knownFilters = (program, { days, categoryIds, roomIds }) => ({
  days: days.filter((day) => program.days.includes(day)),
  categoryIds: categoryIds.filter(program.category),
  roomIds: roomIds.filter(program.room),
});

/** Sorted sessions as list rows, `{heading: start}` before each new start time and `{session}` for each session. */
export function withTimeHeadings(sessions) {
  const rows = [];
  const headingIndices = [];
  let start = null;
  for (const session of sessions) {
    if (session.start !== start) {
      start = session.start;
      headingIndices.push(rows.length);
      rows.push({ key: `time ${start}`, heading: start });
    }
    rows.push({ key: `session ${session.id}`, session });
  }
  return { rows, headingIndices };
}

/**
 * The row of `withTimeHeadings` to open at: the latest heading with a session that is running at `now`, or else the
 * next to come. Before the first session and after the last, it is the top.
 */
export function rowAtTime(rows, now) {
  let heading = 0;
  let running;
  for (let index = 0; index < rows.length; index += 1) {
    const { session, heading: start } = rows[index];
    if (!session && Date.parse(start) > now) return running ?? index;
    if (!session) heading = index;
    else if (Date.parse(session.end) > now) running = heading;
  }
  return running ?? 0;
}
