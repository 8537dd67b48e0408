import { CalendarError } from './CalendarError.js';

/**
 * The plainest version of the interface that every calendar has, for tests:
 *
 *   isFile                    true where changes reach the calendar only through a file that the user opens
 *   open(program)             asks for access and gives a writer for one run of steps (see core/calendar/plan.js)
 *     writer.save(step)       makes sure that there is exactly one such event, and gives its id
 *     writer.remove(step)     does nothing if the event is gone already
 *     writer.close()
 *
 * `events` holds the events by key. While `failure` is a reason, every write is refused with it.
 */
export function createMemoryCalendar() {
  const refuseIfSet = () => {
    if (calendar.failure) throw new CalendarError(calendar.failure);
  };
  const calendar = {
    isFile: false,
    events: new Map(),
    failure: null,
    open: async () => ({
      async save({ event, unchanged }) {
        refuseIfSet();
        if (!unchanged || !calendar.events.has(event.key)) calendar.events.set(event.key, event);
        return event.key;
      },
      async remove({ event }) {
        refuseIfSet();
        calendar.events.delete(event.key);
      },
      async close() {},
    }),
  };
  return calendar;
}
