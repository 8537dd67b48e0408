// Which reminders should exist. Phones' notifications and the browser's banner both follow this alone.
import { plainTitle } from '../calendar/events.js';
import { idFromName } from '../folder/edits.js';
import { localized } from '../text/localized.js';
import { MINUTE } from '../time/clock.js';
import { takesTime } from './day.js';
import { formatStart } from './talkTimes.js';

export const REMINDER_MINUTES = [5, 10, 15, 30];

/** iOS keeps the 64 soonest notifications of an app, and drops the others. */
export const MAX_SCHEDULED = 64;

function reminderFor(slots, minutes, language) {
  const [first] = slots;
  const lead = slots.length === 1 ? first : { type: 'session', id: first.session.id, record: first.session };
  const numbers = slots.flatMap(
    (slot) => (slot.talk ? slot.talk.number : localized(slot.session, 'code', language)) || [],
  );
  const rooms = first.rooms.map((room) => localized(room, 'name', language)).join(' / ');
  const reminder = {
    at: first.from - minutes * MINUTE,
    from: first.from,
    title: plainTitle(lead.record, language),
    body: [formatStart(first, language), rooms, numbers.join(', ')].filter(Boolean).join(' · '),
    type: lead.type,
    targetId: lead.id,
  };
  return { ...reminder, id: idFromName(['reminder', reminder]) };
}

/**
 * `{id, at, from, title, body, type, targetId}` for what she plans and has not begun by `instant`, soonest first. The id
 * changes with any other field. Items of one session that start together, such as posters, share one reminder.
 */
export function wantedReminders(items, { minutes, language, instant }) {
  const together = new Map();
  for (const { slot } of items.filter((item) => takesTime(item) && item.slot.from > instant)) {
    const key = `${slot.from} ${slot.use}`;
    if (!together.has(key)) together.set(key, []);
    together.get(key).push(slot);
  }
  return [...together.values()].map((slots) => reminderFor(slots, minutes, language));
}

/** The reminders to schedule, and the ids to cancel, for a phone that has those of `scheduledIds`. */
export function planReminders(wanted, scheduledIds, instant) {
  const scheduled = new Set(scheduledIds);
  // One that is due and still scheduled is about to come: Android may be late.
  const kept = wanted.filter(({ id, at }) => at > instant || scheduled.has(id)).slice(0, MAX_SCHEDULED);
  const keptIds = new Set(kept.map(({ id }) => id));
  return { add: kept.filter(({ id }) => !scheduled.has(id)), cancel: scheduledIds.filter((id) => !keptIds.has(id)) };
}
