import { dayOf, MINUTE } from '@congress/core/time/clock.js';
import { toDay } from '../cells/dates.js';
import { toChairs } from '../cells/names.js';
import { isNothing, oneLine, toLine, toMarkup, toPlain } from '../cells/text.js';
import { DAY_MINUTES, toClock } from '../cells/times.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { checkDistinct } from './people.js';
import { createIdReader, placeInTime } from './schedule.js';

const LONGEST_GAP_DAYS = 14;

function toRoomNames(cell) {
  const names = toPlain(cell)
    .split(/[;；]/)
    .map(oneLine)
    .filter((name) => !isNothing(name));
  if (names.length <= LIMITS.roomsOfSession) return names;
  throw new Refusal(
    `The cell lists more than ${LIMITS.roomsOfSession} rooms. For a session in every room, leave it empty.`,
  );
}

function readChairs(row, people) {
  const chairs = row.read('chairs', toChairs) ?? [];
  checkDistinct(chairs, row, 'chairs');
  return {
    chairIds: chairs.map((chair) =>
      people.add(chair, chair.affiliation ? [{ name: chair.affiliation }] : [], row, 'chairs'),
    ),
    chairDetails: chairs.map(({ role, affiliation }) => ({ role, affiliation })),
  };
}

/** Each session as `{row, session, day, from, to}`: its record, and its date and clock readings as they were written. */
export function readSessions(rows, { rooms, categories, people, timeAt }) {
  const readId = createIdReader('session');
  return rows.map((row) => {
    const id = readId(row);
    const titles = row.inBothLanguages('title', toMarkup, "the session's title");
    const category = row.require('category', "the session's category, such as シンポジウム", toLine);
    const categoryId = category && categories.find(category, row, 'category')?.id;
    const names = row.read('room', toRoomNames) ?? [];
    const roomIds = [...new Set(names.flatMap((name) => rooms.find(name, row, 'room')?.id ?? []))];
    const day = row.require('date', 'the date, as in 2027/7/17', toDay);
    const from = row.require('start', 'the time it starts, as in 9:00', (cell) => toClock(cell, day));
    const to = row.require('end', 'the time it ends, as in 10:30', (cell) => toClock(cell, day));
    if (from?.dated && from.minutes >= DAY_MINUTES)
      row.error('start', `The cell holds a date that is not the session's, ${day}. Correct one of the two.`);
    const session = {
      id,
      ...titles,
      categoryId,
      roomId: roomIds[0] ?? null,
      roomIds,
      ...placeInTime(row, day, from, to, timeAt),
      ...readChairs(row, people),
      talkIds: [],
      ...row.inBothLanguages('note', toPlain),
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
    const earlier = `${days[index]} (row ${firstRow.get(days[index]).number})`;
    firstRow
      .get(day)
      .warn('date', `${day} is ${gap} days after the day before it, ${earlier}. Check the year and month of both.`);
  });
  return days;
}
