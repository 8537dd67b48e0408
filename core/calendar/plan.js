// A plan is a list of steps for one calendar:
//
//   {action: 'save', favoriteId, event, eventId, mayAdd, unchanged, written}
//   {action: 'remove', favoriteId, event, eventId, unstarredAt}
//
// `eventId`, `unchanged` and `written` are what the ledger remembers. A step is planned even where it remembers nothing,
// since a reply may have been lost, or another device may have made the event.
//
// Each planner takes the favorites, tombstones included, and `{program, language, destination, ledger, owner, alarms}`.
import { digestOf, eventKey, plainTitle, wantedEvents } from './events.js';
import { entryOf } from './ledger.js';

/** Brings the favorites' events up to date. With `mayAdd`, those that the calendar lacks are made. */
export function planSaves(favorites, context, { mayAdd }) {
  const wanted = wantedEvents(context.program, favorites, context.language, context.alarms);
  return favorites.flatMap((favorite) => {
    const event = wanted.get(favorite.id);
    if (!event) return [];
    const { eventId, digest, written } = entryOf(favorite, context);
    const unchanged = digest === digestOf(event);
    return { action: 'save', favoriteId: favorite.id, event, eventId, mayAdd, unchanged, written };
  });
}

/**
 * Two people may use one device, and what one un-starred says nothing of the other's event. But a folder also passes
 * between an account and nobody with its stars, so there an un-starring counts if it came after the event.
 */
function isAnothersEvent(tombstone, entry, owner) {
  if (!entry.eventId || entry.owner === owner) return false;
  return Boolean(entry.owner && owner) || Date.parse(tombstone.updatedAt) < entry.savedAt;
}

function removeStep(favorite, context) {
  const { program, language } = context;
  const { targetType, targetId, target } = favorite;
  const event = {
    key: eventKey(program.congress.id, targetType, targetId),
    title: target ? plainTitle(target, language) : '',
    start: target?.start ?? program.sessions[0].start,
    end: target?.end ?? program.sessions[0].start,
  };
  const unstarredAt = favorite.deleted ? favorite.updatedAt : undefined;
  return { action: 'remove', favoriteId: favorite.id, event, eventId: entryOf(favorite, context).eventId, unstarredAt };
}

/** Removes the events of un-starred, withdrawn and removed items. An item that the folder does not name is none of these. */
export function planRemovals(favorites, context) {
  const wanted = wantedEvents(context.program, favorites, context.language);
  return favorites
    .filter((favorite) => !wanted.has(favorite.id))
    .filter((favorite) => !favorite.deleted || !isAnothersEvent(favorite, entryOf(favorite, context), context.owner))
    .map((favorite) => removeStep(favorite, context));
}

/** The removals for un-starrings that have yet to be carried out. */
export const planUnstarred = (favorites, context) =>
  planRemovals(
    favorites.filter((favorite) => favorite.deleted && entryOf(favorite, context).settled !== favorite.updatedAt),
    context,
  );
