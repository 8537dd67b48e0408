import { formatSpan } from '@congress/core/time/clock.js';
import { isNothing, oneLine, toMarkup, toPlain } from '../cells/text.js';
import { DAY_MINUTES, toClock } from '../cells/times.js';
import { toCode, toId, toShownCode, toWithdrawn } from '../cells/values.js';
import { NUMBERED_KEYWORDS } from '../layout.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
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

/** Where a cell has no `;` or line break, commas separate, but for that of 1,25-dihydroxyvitamin D. */
function toKeywords(cell) {
  const text = toPlain(cell);
  const separator = /[;；\n]/.test(text) ? /[;；\n]/ : /[、，\u3000]|,(?!\d)|(?<!\d),/;
  const keywords = text.split(separator).map(oneLine);
  if (keywords.length > LIMITS.listedInCell) throw new Refusal('too_many_in_cell');
  return keywords.filter((keyword) => !isNothing(keyword));
}

function readKeywords(row) {
  const fields = ['keywords', ...NUMBERED_KEYWORDS].filter((field) => row.has(field));
  return [...new Set(fields.flatMap((field) => row.read(field, toKeywords) ?? []))];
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
      keywords: readKeywords(row),
      board: row.read('board', toShownCode),
    };
    return {
      row,
      talk,
      session: parent.session,
      abstract: hasAbstract && { talkId: id, bodyJa: abstractJa, bodyEn: abstractEn },
    };
  });
}
