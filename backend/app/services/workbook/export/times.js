import { dayOf, MINUTE } from '@congress/core/time/clock.js';
import { createTimekeeper, DAY_MINUTES, formatMinutes } from '../cells/times.js';
import { Refusal } from '../report.js';

const minutesOn = (day, time) => (Date.parse(`${time.slice(0, 19)}Z`) - Date.parse(day)) / MINUTE;

/**
 * Gives a function from a session and its talks to `{date, timesOf}`, where `timesOf` gives the `{start, end}` cells of
 * any of them. A time is a fraction of a day, as Excel keeps it, or text where the clock alone would be misread.
 */
export function createTimeWriter(zone) {
  const timeAt = createTimekeeper(zone);

  function isRepeated(day, minutes) {
    try {
      return !timeAt(day, { minutes });
    } catch (error) {
      if (error instanceof Refusal) return true;
      throw error;
    }
  }

  return (session, talks) => {
    const [day] = [session, ...talks].flatMap(({ start }) => (start ? dayOf(start) : [])).sort();
    const [from, to] = [session.start, session.end].map((time) => minutesOn(day, time));

    function toCell(time) {
      if (!time) return '';
      const minutes = minutesOn(day, time);
      const offset = isRepeated(day, minutes) ? ` UTC${time.slice(-6)}` : '';
      // Before a session that runs past midnight, a bare 0:15 would be taken for the next day's.
      const date = minutes < from && to >= DAY_MINUTES ? `${day} ` : '';
      return date || offset ? date + formatMinutes(minutes) + offset : minutes / DAY_MINUTES;
    }
    return { date: new Date(day), timesOf: ({ start, end }) => ({ start: toCell(start), end: toCell(end) }) };
  };
}
