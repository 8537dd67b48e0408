// A workbook knows rooms and categories by name alone, so the importer gives a renamed one a new id. Here it gets its
// published id back. Otherwise all its sessions would count as moved, and attendees' filters and links would break.
import { nameKey } from '../workbook/cells/text.js';

const sameSpot = (a, b) =>
  Boolean(a.hotspot && b.hotspot) && ['x', 'y'].every((side) => a.hotspot[side] === b.hotspot[side]);

/** Whether the maps tell two rooms apart. A floor that is gone may only have been renamed. */
function liesElsewhere(was, now, after) {
  const floorRemains = after.floorMaps.some(({ id }) => id === was.floorMapId);
  if (floorRemains && now.floorMapId && now.floorMapId !== was.floorMapId) return true;
  return Boolean(was.hotspot && now.hotspot) && !sameSpot(was, now);
}

/** For each record's id, the sessions that use it, out of those that `other` has too. */
function usersOf(content, other, idsOf) {
  const shared = new Set(other.sessions.map(({ id }) => id));
  const users = new Map();
  for (const session of content.sessions.filter(({ id }) => shared.has(id))) {
    for (const id of idsOf(session)) users.set(id, (users.get(id) ?? new Set()).add(session.id));
  }
  return (record) => users.get(record.id) ?? new Set();
}

/** The id that each of `after[list]` should have, by the id that the importer gave it. */
function matchRecords(before, after, list, idsOf) {
  const [usedBefore, usedAfter] = [usersOf(before, after, idsOf), usersOf(after, before, idsOf)];
  // One session under a new name is as likely a move, and a move is the safer thing to announce.
  function sharesSessions(was, now) {
    const common = [...usedBefore(was)].filter((id) => usedAfter(now).has(id)).length;
    return common > 1 && common > Math.max(usedBefore(was).size, usedAfter(now).size) / 2;
  }
  const keepsSessions = (was, now) => [...usedBefore(was)].some((id) => usedAfter(now).has(id));
  const signs = [
    (was, now) => (was.nameEn && was.nameEn === now.nameEn) || (sameSpot(was, now) && !liesElsewhere(was, now, after)),
    (was, now) => !liesElsewhere(was, now, after) && sharesSessions(was, now),
  ];

  const unmatched = new Map(before[list].map((record) => [nameKey(record.nameJa), record]));
  const ids = new Map();
  function pair(now, was) {
    if (!was) return;
    ids.set(now.id, was.id);
    unmatched.delete(nameKey(was.nameJa));
  }
  const rest = () => after[list].filter(({ id }) => !ids.has(id));
  for (const now of rest()) pair(now, unmatched.get(nameKey(now.nameJa)));
  for (const isSame of signs) {
    for (const now of rest())
      pair(
        now,
        [...unmatched.values()].find((was) => keepsSessions(was, now) && isSame(was, now)),
      );
  }

  // A new record may bear the name that another had when it got its id.
  const taken = new Set(before[list].map(({ id }) => id));
  for (const { id } of rest()) {
    let free = id;
    for (let count = 2; taken.has(free); count += 1) free = `${id}-${count}`;
    ids.set(id, free);
  }
  return (id) => ids.get(id) ?? id;
}

/** The content `after`, with the ids that its rooms and categories have in `before`, the same congress as published. */
export function keepIdentities(before, after) {
  const room = matchRecords(before, after, 'rooms', (session) => session.roomIds);
  const category = matchRecords(before, after, 'categories', (session) => [session.categoryId]);
  return {
    ...after,
    rooms: after.rooms.map((record) => ({ ...record, id: room(record.id) })),
    categories: after.categories.map((record) => ({ ...record, id: category(record.id) })),
    sessions: after.sessions.map((session) => ({
      ...session,
      roomId: room(session.roomId),
      roomIds: session.roomIds.map(room),
      categoryId: category(session.categoryId),
    })),
    exhibitors: after.exhibitors.map((exhibitor) => ({ ...exhibitor, roomId: room(exhibitor.roomId) })),
  };
}
