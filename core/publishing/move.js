import { dayOf, MINUTE } from '../time/clock.js';

/** A program that moves further than this under one id is the next congress in the last one's workbook. */
export const FAR_DAYS = 180;

/** The day of the middle session, which neither a mistyped year nor a row left over from last year can move. */
export function middleDay({ sessions }) {
  const days = sessions.map((session) => dayOf(session.start)).sort();
  return days[days.length >> 1];
}

/** False if either day is unknown. */
export const isFar = (from, to) => Math.abs(Date.parse(to) - Date.parse(from)) > FAR_DAYS * 24 * 60 * MINUTE;
