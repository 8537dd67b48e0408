import { MINUTE, dayOf, offsetOf, writeTime } from '../time/clock.js';

export const NO_FILTERS = Object.freeze({ days: [], categoryIds: [], roomIds: [], labelIds: [] });

/** The values of one filter combine with OR, and the filters with AND. An empty filter lets everything through. */
export function filterSessions(program, filters) {
  const [days, categories, rooms, labels] = Object.keys(NO_FILTERS).map((name) => new Set(filters[name]));
  return program.sessions.filter(
    (session) =>
      (!days.size || days.has(dayOf(session.start))) &&
      (!categories.size || categories.has(session.categoryId)) &&
      (!rooms.size || session.roomIds.some((id) => rooms.has(id))) &&
      (!labels.size || session.labelIds.some((id) => labels.has(id))),
  );
}

/** Drops values that an update took out of the program, which would otherwise filter with no pill to turn off. */
export const knownFilters = (program, { days, categoryIds, roomIds, labelIds }) => ({
  days: days.filter((day) => program.days.includes(day)),
  categoryIds: categoryIds.filter(program.category),
  roomIds: roomIds.filter(program.room),
  labelIds: labelIds.filter(program.label),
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

/** An exhibition or a poster display, which would hold the list at the morning all day. */
const isAllDay = ({ start, end }) => Date.parse(end) - Date.parse(start) > 4 * 60 * MINUTE;

/**
 * The row of `withTimeHeadings` to open at: the heading of the first session that has not ended at `now`, so that all
 * that are running lie below it. All-day items count only when nothing else is left that day. After the last session
 * it is the last heading, and from the next day on the top.
 */
export function rowAtTime(rows, now) {
  const sessions = rows.flatMap((row) => row.session ?? []);
  const last = sessions[sessions.length - 1];
  if (!last) return 0;
  const today = dayOf(writeTime(now, offsetOf(last.start)));
  const left = sessions.filter((session) => Date.parse(session.end) > now);
  const first =
    left.find((session) => dayOf(session.start) <= today && (!isAllDay(session) || Date.parse(session.start) > now)) ??
    left[0] ??
    (dayOf(last.start) === today ? last : sessions[0]);
  return rows.findIndex((row) => row.heading === first.start);
}
