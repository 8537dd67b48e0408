import ical from 'ical-generator';
import { v4 as randomId } from 'uuid';

// The format has no way to write a control character other than a tab or a line break.
const asText = (text = '') => text.replace(/[^\t\n\r -~\u0080-\uffff]/g, '');

/**
 * The steps of a plan as an iCalendar file. A calendar that imports it knows each event again by its UID, and takes
 * the one with the higher SEQUENCE, so a second import moves or cancels events and does not repeat them.
 *
 * It names no METHOD. That would make it a scheduling message, which under RFC 5546 needs an ORGANIZER's address.
 */
export function writeIcs(steps, sequence) {
  // ical-generator calls this for every event, and a page served over plain HTTP lacks it.
  // Given options, uuid does not call it back.
  globalThis.crypto.randomUUID ??= () => randomId({});

  const events = steps.map(({ action, event }) => ({
    id: `${event.key}@congress-companion`,
    sequence,
    status: action === 'save' ? 'CONFIRMED' : 'CANCELLED',
    summary: asText(event.title),
    location: asText(event.location) || null,
    description: asText(event.notes) || null,
    start: new Date(event.start),
    // The format wants an end after the start, or none.
    end: event.end === event.start ? null : new Date(event.end),
    alarms: event.alarmMinutes ? [{ type: 'display', trigger: event.alarmMinutes * 60 }] : [],
  }));
  const prodId = { company: 'congress-companion', product: 'folder' };
  return `${ical({ prodId, events }).toString()}\r\n`;
}
