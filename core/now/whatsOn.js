import { talkTime } from '../schedule/talkTimes.js';
import { MINUTE } from '../time/clock.js';

// Rooms start at staggered times, so "next" is the first session to come and those close behind it.
const NEXT_WITHIN = 30 * MINUTE;
const LONGEST_BREAK = 4 * 60 * MINUTE;

function phaseBetween(lastEnd, nextStart) {
  if (nextStart === undefined) return 'over';
  if (lastEnd === undefined) return 'before';
  return nextStart - lastEnd <= LONGEST_BREAK ? 'break' : 'night';
}

/**
 * The congress at an instant in milliseconds: the `running` sessions (start ≤ instant < end) in room order, those that
 * start `next`, and the `phase`: 'before', 'running', 'break', 'night' or 'over'. A cancelled session is in neither.
 */
export function whatsOn(program, instant) {
  const running = [];
  const next = [];
  let lastEnd;
  let nextStart;
  for (const session of program.sessions) {
    if (session.cancelled) continue;
    const start = Date.parse(session.start);
    if (start > instant) {
      nextStart ??= start;
      if (start > nextStart + NEXT_WITHIN) break;
      next.push(session);
    } else {
      const end = Date.parse(session.end);
      if (instant < end) running.push(session);
      lastEnd = Math.max(end, lastEnd ?? end);
    }
  }
  const roomOrder = (session) => program.room(session.roomId)?.order ?? -1;
  return {
    phase: running.length > 0 ? 'running' : phaseBetween(lastEnd, nextStart),
    running: running
      .map((session, row) => ({ session, row }))
      .sort((a, b) => roomOrder(a.session) - roomOrder(b.session) || a.row - b.row)
      .map((entry) => entry.session),
    next,
  };
}

/**
 * Among a session's talks that have printed or estimated times and are not withdrawn: those `underWay` (posters can
 * share a slot), and the one `upcoming`, if any.
 */
export function talksAt(program, session, instant) {
  const underWay = [];
  let upcoming;
  let upcomingStart = Infinity;
  for (const talk of session.cancelled ? [] : session.talkIds.map(program.talk)) {
    const time = !talk.withdrawn && talkTime(program, talk);
    if (!time) continue;
    const start = Date.parse(time.start);
    if (start <= instant) {
      if (instant < Date.parse(time.end)) underWay.push(talk);
    } else if (start < upcomingStart) {
      upcoming = talk;
      upcomingStart = start;
    }
  }
  return { underWay, upcoming };
}

/** Whole minutes until a program time, rounded up: a session is never "0 minutes" away. */
export const minutesUntil = (time, instant) => Math.ceil((Date.parse(time) - instant) / MINUTE);
