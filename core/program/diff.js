import { openProgram, resolveTarget } from './lookups.js';

const describe = ({ type, id, record, start, end, rooms }) => ({
  type,
  id,
  number: record.number ?? '',
  titleJa: record.titleJa,
  titleEn: record.titleEn,
  start,
  end,
  rooms: rooms.map((room) => ({ id: room.id, nameJa: room.nameJa, nameEn: room.nameEn })),
});

const sameInstant = (a, b) => Date.parse(a) === Date.parse(b);
const roomKey = (target) =>
  target.rooms
    .map((room) => room.id)
    .sort()
    .join('\n');

function diffKind(before, after, type, field) {
  const changes = { added: [], removed: [], withdrawn: [], moved: [] };
  for (const { id } of after[field]) {
    const now = resolveTarget(after, type, id);
    const was = resolveTarget(before, type, id);
    if (!was) {
      changes.added.push(describe(now));
    } else if (now.record.withdrawn) {
      if (!was.record.withdrawn) changes.withdrawn.push(describe(now));
    } else if (was.record.withdrawn) {
      changes.added.push(describe(now));
    } else {
      const newTime = !sameInstant(was.start, now.start) || !sameInstant(was.end, now.end);
      const newRoom = roomKey(was) !== roomKey(now);
      if (newTime || newRoom) changes.moved.push({ ...describe(now), newTime, newRoom, before: describe(was) });
    }
  }
  for (const { id } of before[field]) {
    if (!after[type](id)) changes.removed.push(describe(resolveTarget(before, type, id)));
  }
  return changes;
}

/**
 * What changed between two snapshots, for the import preview and the app's "What changed".
 * Gives `{sessions, talks}`, each `{added, removed, withdrawn, moved}`. Entries are plain data and need neither snapshot.
 */
export function diffPrograms(beforeSnapshot, afterSnapshot) {
  const before = openProgram(beforeSnapshot);
  const after = openProgram(afterSnapshot);
  return { sessions: diffKind(before, after, 'session', 'sessions'), talks: diffKind(before, after, 'talk', 'talks') };
}

/** Counts for one kind of `diffPrograms`. An item with both a new time and a new room counts under each. */
export const countChanges = ({ added, removed, withdrawn, moved }) => ({
  added: added.length,
  removed: removed.length,
  withdrawn: withdrawn.length,
  newTime: moved.filter((entry) => entry.newTime).length,
  newRoom: moved.filter((entry) => entry.newRoom).length,
});
