import { CalendarError } from './CalendarError.js';

/**
 * The plainest version of the interface that every calendar has, for tests:
 *
 *   isFile                    true where changes reach the calendar only through a file that the user opens
 *   open(program, {mayAsk})   gives a writer for one run of steps (see core/calendar/plan.js). With `mayAsk` it may
 *                             show the system's question about access
 *     writer.save(step)       brings the event up to date, or makes it if the step `mayAdd`
 *     writer.remove(step)     does nothing if the event is gone already
 *     writer.close()
 *
 * A step resolves to `{outcome, eventId}`. `outcome` is 'added', 'rewritten' or 'removed', for a file 'downloaded' or
 * 'mayNotOpen', and is missing if there was nothing to do. `eventId` is missing if the calendar has no such event.
 *
 * `events` holds the events by key. While `failure` is a reason, the calendar fails with it, and it refuses the events
 * whose keys are in `refused`.
 */
export function createMemoryCalendar() {
  const events = new Map();
  const calendar = { isFile: false, events, failure: null, refused: new Set(), open };

  function check(key) {
    if (calendar.failure) throw new CalendarError(calendar.failure);
    if (calendar.refused.has(key)) throw new Error('Refused');
  }

  async function open() {
    check();
    return {
      async save({ event, mayAdd, unchanged }) {
        check(event.key);
        const isThere = events.has(event.key);
        if (!isThere && !mayAdd) return {};
        if (isThere && unchanged) return { eventId: event.key };
        events.set(event.key, event);
        return { outcome: isThere ? 'rewritten' : 'added', eventId: event.key };
      },
      async remove({ event }) {
        check(event.key);
        return events.delete(event.key) ? { outcome: 'removed' } : {};
      },
      async close() {},
    };
  }
  return calendar;
}
