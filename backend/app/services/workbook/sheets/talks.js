import { formatSpan } from '@congress/core/time/clock.js';
import { oneLine, toMarkup } from '../cells/text.js';
import { DAY_MINUTES, toClock } from '../cells/times.js';
import { toCode, toId, toWithdrawn } from '../cells/values.js';
import { createIdReader, idKey, placeInTime } from './schedule.js';

/** In a session from 23:30 to 25:00, a talk at 0:15 is on the next day. */
function withinSession(clock, { from, to }) {
  if (!clock || clock.dated || !from || !to) return clock;
  const distance = (minutes) => Math.max(from.minutes - minutes, minutes - to.minutes, 0);
  const nextDay = clock.minutes + DAY_MINUTES;
  return to.minutes >= DAY_MINUTES && distance(nextDay) < distance(clock.minutes)
    ? { ...clock, minutes: nextDay }
    : clock;
}

function readTimes(row, parent, timeAt) {
  const [from, to] = ['start', 'end'].map((field) =>
    withinSession(
      row.read(field, (cell) => toClock(cell, parent.day)),
      parent,
    ),
  );
  if (from === null && to) row.error('start', 'end_without_start');
  const { start, end } = placeInTime(row, parent.day, from, to, timeAt);
  const { session } = parent;
  if (start && session?.start && session.end) {
    const early = Date.parse(start) < Date.parse(session.start);
    if (early || Date.parse(end ?? start) > Date.parse(session.end)) {
      row.warn(early || !end ? 'start' : 'end', 'talk_outside_session', {
        span: formatSpan(start, end ?? start),
        sessionId: session.id,
        sessionSpan: formatSpan(session.start, session.end),
      });
    }
  }
  return { start, end };
}

/**
 * Each talk as `{row, talk, session, abstract}`, and each session's `talkIds` filled in. `sessions` is null when their
 * sheet could not be read, and then no talk is blamed for a missing one.
 */
export function readTalks(rows, { sessions, cast, timeAt }) {
  const parents = new Map(
    sessions?.filter(({ session }) => session.id).map((entry) => [idKey(entry.session.id), entry]),
  );
  const readId = createIdReader('talks');
  return rows.map((row) => {
    const id = readId(row);
    const sessionId = row.require('sessionId', toId);
    const parent = (sessionId && parents.get(idKey(sessionId))) || {};
    if (sessionId && sessions && !parent.session) {
      row.error('sessionId', 'session_unknown', { id: sessionId });
    }
    parent.session?.talkIds.push(id);

    const withdrawn = row.read('withdrawn', toWithdrawn);
    const { abstractJa, abstractEn } = withdrawn ? {} : row.inBothLanguages('abstract', toMarkup);
    const hasAbstract = Boolean(abstractJa || abstractEn);
    const talk = {
      id,
      sessionId: parent.session?.id,
      number: row.read('number', (cell) => oneLine(toCode(cell))),
      ...row.inBothLanguages('title', toMarkup, { required: true }),
      ...readTimes(row, parent, timeAt),
      ...cast.authorsOf(row),
      hasAbstract,
      withdrawn,
    };
    return {
      row,
      talk,
      session: parent.session,
      abstract: hasAbstract && { talkId: id, bodyJa: abstractJa, bodyEn: abstractEn },
    };
  });
}
