import { idFromName } from '../folder/edits.js';
import { isCancelled } from '../program/lookups.js';
import { slotOf } from '../schedule/slots.js';
import { formatStart } from '../schedule/talkTimes.js';
import { localized } from '../text/localized.js';
import { plainText } from '../text/markup.js';

const DAY = 86_400_000;

const hexOf = (name) => idFromName(name).replace(/-/g, '');

/** Names a target's event on every device. Being hexadecimal, it is also a valid Google event id. */
export const eventKey = (congressId, targetType, targetId) => hexOf(['event', congressId, targetType, targetId]);

/** Changes whenever the event needs rewriting. */
export const digestOf = ({ title, location, notes, start, end, alarmMinutes }) =>
  hexOf([title, location, notes, start, end, ...(alarmMinutes ? [alarmMinutes] : [])]);

export const plainTitle = (record, language) =>
  plainText(localized(record, 'title', language)).replace(/\s*\n\s*/g, ' ');

const ESTIMATED = { ja: '（時刻は目安です）', en: ' (estimated)' };

/** The calendar event for what slotOf gives. It is made from the public program alone, and all of it is plain text. */
function eventFor(program, slot, language) {
  const { type, id, session, talk, start, end, estimated, rooms } = slot;
  const timeLine = estimated && formatStart(slot, language) + ESTIMATED[language];
  const talkLine = talk && `${talk.number} ${plainTitle(talk, language)}`.trim();
  return {
    key: eventKey(program.congress.id, type, id),
    title: plainTitle(session, language),
    location: rooms.map((room) => localized(room, 'name', language)).join(' / '),
    notes: [talkLine, timeLine, localized(session, 'code', language), localized(program.congress, 'name', language)]
      .filter(Boolean)
      .join('\n'),
    start,
    end,
    timeZone: program.eventTimeZone,
  };
}

/**
 * Which events should exist: a Map from a favorite's id to its event. Every calendar follows this alone. `alarms` has
 * the minutes of warning, by favorite's id, for those that should ring.
 */
export function wantedEvents(program, favorites, language, alarms) {
  const events = new Map();
  for (const { id, deleted, targetType, targetId } of favorites) {
    const target = !deleted && slotOf(program, targetType, targetId);
    if (target && !isCancelled(target)) {
      events.set(id, { ...eventFor(program, target, language), alarmMinutes: alarms?.get(id) });
    }
  }
  return events;
}

/** `[from, to]`, in which to look for a congress's events whatever the zone, and past its last midnight. */
export const spanOf = ({ days }) => [
  new Date(Date.parse(days[0]) - DAY),
  new Date(Date.parse(days[days.length - 1]) + 3 * DAY),
];
