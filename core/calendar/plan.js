// A plan is a list of steps for one calendar:
//
//   {action: 'save', favoriteId, event, eventId, unchanged}   create the event, or rewrite it unless it is unchanged
//   {action: 'remove', favoriteId, event, eventId}
//
// A favorite remembers its event in each calendar in fields that stay on the device. A tombstone keeps them until the
// event is gone, so a removal that failed, or that another device asked for, is made up at the next sync.
import { resolveTarget } from '../program/lookups.js';
import { digestOf, eventFor, eventKey, plainTitle } from './events.js';

const FIELDS = {
  device: { id: 'calendarEventId', digest: 'calendarDigest' },
  google: { id: 'googleEventId', digest: 'googleDigest' },
};

export const hasEvent = (favorite, destination) => Boolean(favorite[FIELDS[destination].id]);

/** The fields to spread over a favorite once its step is done. */
export function eventFields(destination, step, eventId) {
  const { id, digest } = FIELDS[destination];
  return step.action === 'save' ? { [id]: eventId, [digest]: digestOf(step.event) } : { [id]: null, [digest]: null };
}

function saveStep(favorite, { program, language, destination }) {
  const target = !favorite.deleted && resolveTarget(program, favorite.targetType, favorite.targetId);
  if (!target || target.record.withdrawn) return undefined;
  const { id, digest } = FIELDS[destination];
  const event = eventFor(program, target, language);
  const unchanged = favorite[digest] === digestOf(event);
  return { action: 'save', favoriteId: favorite.id, event, eventId: favorite[id] ?? null, unchanged };
}

function removeStep(favorite, { program, language, destination }) {
  const { targetType, targetId, target } = favorite;
  const event = {
    key: eventKey(program.congress.id, targetType, targetId),
    title: target ? plainTitle(target, language) : '',
    start: target?.start ?? program.sessions[0].start,
    end: target?.end ?? program.sessions[0].start,
  };
  return { action: 'remove', favoriteId: favorite.id, event, eventId: favorite[FIELDS[destination].id] };
}

/** Gives each favorite an event. Those that have one are listed too, since the user may have deleted it by hand. */
export const planExport = (favorites, context) => favorites.flatMap((favorite) => saveStep(favorite, context) ?? []);

/** Rewrites the events that changed and removes those no longer wanted. It adds none for other favorites. */
export const planSync = (favorites, context) =>
  favorites
    .filter((favorite) => hasEvent(favorite, context.destination))
    .map((favorite) => saveStep(favorite, context) ?? removeStep(favorite, context))
    .filter((step) => !step.unchanged);
