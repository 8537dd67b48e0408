// A ledger is what one device remembers of one calendar: an entry for each favorite's id. It lies outside the folder,
// since events stay when a folder leaves the device. It is only a memory: the calendar is asked what it holds.
//
//   eventId          the event's id there
//   digest, written  of the event as it was last saved, and its texts
//   owner, savedAt   the account whose folder it was saved for (null for nobody's), and when
//   settled          the stamp of the un-starring that has been carried out
import { digestOf } from './events.js';
import { textsOf } from './rewrite.js';

// Release 1.2.1 stored the id and the digest in the favorite.
const STORED_IN_FAVORITE = { device: ['calendarEventId', 'calendarDigest'], google: ['googleEventId', 'googleDigest'] };

export function entryOf(favorite, { ledger, destination, owner }) {
  const [eventId, digest] = STORED_IN_FAVORITE[destination].map((field) => favorite[field]);
  return ledger[favorite.id] ?? { eventId, digest, owner };
}

/** The entry once a step is done. `eventId` is the calendar's answer, and is missing if no such event is left there. */
export function entryAfter(step, eventId, owner, now = Date.now()) {
  const held = eventId && { eventId, owner, savedAt: now };
  if (step.action === 'remove') return { ...held, settled: step.unstarredAt };
  return held ? { ...held, digest: digestOf(step.event), written: textsOf(step.event) } : {};
}
