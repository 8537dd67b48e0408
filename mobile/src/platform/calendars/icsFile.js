import ical from 'ical-generator';
import { v4 as randomId } from 'uuid';

/**
 * The steps of a plan as an iCalendar file. A calendar that imports it knows each event again by its UID, and takes
 * the one with the higher SEQUENCE, so a second import moves or cancels events and does not repeat them.
 */
export function writeIcs(steps, programVersion) {
  // ical-generator calls this for every event, and a page served over plain HTTP lacks it.
  // Given options, uuid does not call it back.
  globalThis.crypto.randomUUID ??= () => randomId({});

  const events = steps.map(({ action, event }) => ({
    id: `${event.key}@congress-companion`,
    sequence: programVersion,
    status: action === 'save' ? 'CONFIRMED' : 'CANCELLED',
    summary: event.title,
    location: event.location || null,
    description: event.notes || null,
    start: new Date(event.start),
    // The format wants an end after the start, or none.
    end: event.end === event.start ? null : new Date(event.end),
  }));
  const prodId = { company: 'congress-companion', product: 'folder' };
  return `${ical({ prodId, method: 'PUBLISH', events }).toString()}\r\n`;
}
