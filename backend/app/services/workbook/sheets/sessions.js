import { dayOf, MINUTE } from '@congress/core/time/clock.js';
import { isNothing, oneLine, toLine, toMarkup, toPlain } from '../cells/text.js';
import { DAY_MINUTES, toClock } from '../cells/times.js';
import { toCancelled, toMinutes, toShownCode } from '../cells/values.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { readLabelIds } from './labels.js';
import { createIdReader, placeInTime } from './schedule.js';

const LONGEST_GAP_DAYS = 14;

function toRoomNames(cell) {
  const names = toPlain(cell)
    .split(/[;；]/)
    .map(oneLine)
    .filter((name) => !isNothing(name));
  if (names.length <= LIMITS.roomsOfSession) return names;
  throw new Refusal('too_many_rooms');
}

/** The app says 共催 itself. */
function toSponsor(cell) {
  const name = toPlain(cell)
    .split('\n')
    .map((line) => oneLine(line).replace(/^(?:(?:共催 ?[:：]|【共催】|(?:co-?)?sponsored by\b:?)\s*)+/i, ''))
    .filter(Boolean)
    .join(' / ');
  return isNothing(name) ? '' : name;
}

/** Each session as `{row, session, day, from, to}`: its record, and its date and clock readings as they were written. */
export function readSessions(rows, { rooms, categories, labels, cast, readDay, timeAt }) {
  const readId = createIdReader('sessions');
  return rows.map((row) => {
    const id = readId(row);
    const titles = row.inBothLanguages('title', toMarkup, { required: true });
    const category = row.require('category', toLine);
    const categoryId = category && categories.find(category, row, 'category')?.id;
    const names = row.read('room', toRoomNames) ?? [];
    const roomIds = [...new Set(names.flatMap((name) => rooms.find(name, row, 'room')?.id ?? []))];
    const day = readDay(row);
    const from = row.require('start', (cell) => toClock(cell, day));
    const to = row.require('end', (cell) => toClock(cell, day));
    if (from?.dated && from.minutes >= DAY_MINUTES) row.error('start', 'time_on_other_day', { day });
    const session = {
      id,
      ...titles,
      categoryId,
      roomId: roomIds[0] ?? null,
      roomIds,
      ...placeInTime(row, day, from, to, timeAt),
      ...cast.chairsOf(row),
      talkIds: [],
      ...row.inBothLanguages('note', toPlain),
      code: row.read('code', toShownCode),
      codeEn: row.read('codeEn', toShownCode),
      labelIds: readLabelIds(row, labels),
      sponsor: row.read('sponsor', toSponsor),
      sponsorEn: row.read('sponsorEn', toSponsor),
      cancelled: row.read('cancelled', toCancelled),
      talkMinutes: row.read('talkMinutes', toMinutes),
      ...row.inBothLanguages('description', toPlain),
    };
    return { row, session, day, from, to };
  });
}

/** The days on which sessions start. */
export function listDays(sessions) {
  const firstRow = new Map();
  for (const { row, session } of sessions) {
    if (session.start && !firstRow.has(dayOf(session.start))) firstRow.set(dayOf(session.start), row);
  }
  const days = [...firstRow.keys()].sort();
  days.slice(1).forEach((day, index) => {
    const gap = (Date.parse(day) - Date.parse(days[index])) / (DAY_MINUTES * MINUTE);
    if (gap <= LONGEST_GAP_DAYS) return;
    const earlier = days[index];
    firstRow.get(day).warn('date', 'days_far_apart', { day, gap, earlier, earlierRow: firstRow.get(earlier).number });
  });
  return days;
}
