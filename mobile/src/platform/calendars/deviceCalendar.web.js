import { download } from '../download.web.js';
import { readValue, writeValue } from '../keyValue.js';
import { opensCalendarFiles } from './fileSupport.js';

const SEQUENCE_KEY = 'calendar/sequence';
const SEQUENCE_EPOCH = Date.UTC(2020, 0);

/** Rises with every file. Counting minutes also puts it above that of an earlier file from another browser. */
async function nextSequence() {
  const minutes = Math.floor((Date.now() - SEQUENCE_EPOCH) / 60_000);
  const sequence = Math.max(minutes, ((await readValue(SEQUENCE_KEY)) ?? 0) + 1);
  await writeValue(SEQUENCE_KEY, sequence);
  return sequence;
}

/**
 * A browser cannot reach the device's calendar, so each run becomes one .ics file. Nothing tells whether an earlier
 * file was opened, so an event is never known to be there or gone, and a cancellation is repeated in every sync.
 */
export const deviceCalendar = {
  isFile: true,

  async open(program) {
    const { writeIcs } = await import('./icsFile.js');
    const steps = [];
    function offer(step) {
      steps.push(step);
      return { outcome: opensCalendarFiles(navigator) ? 'downloaded' : 'mayNotOpen', eventId: step.event.key };
    }
    return {
      save: async (step) =>
        step.mayAdd || (step.eventId && !step.unchanged) ? offer(step) : { eventId: step.eventId },
      remove: async (step) => (step.eventId ? offer(step) : {}),
      async close() {
        if (steps.length > 0)
          download(`${program.congress.id}.ics`, writeIcs(steps, await nextSequence()), 'text/calendar;charset=utf-8');
      },
    };
  },
};
