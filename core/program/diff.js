import { findEdits } from './edits.js';
import { isCancelled, openProgram, resolveTarget } from './lookups.js';

const NO_ENTRIES = { added: [], removed: [], withdrawn: [], moved: [], edited: [] };

export const NO_CHANGES = {
  sessions: NO_ENTRIES,
  talks: NO_ENTRIES,
  rooms: { renamed: [] },
  abstracts: { corrected: [] },
};

const named = ({ id, nameJa, nameEn }) => ({ id, nameJa, nameEn });

const describe = ({ type, id, record, start, end, rooms }) => ({
  type,
  id,
  number: record.number ?? record.code,
  ...(record.codeEn && { numberEn: record.codeEn }),
  titleJa: record.titleJa,
  titleEn: record.titleEn,
  start,
  end,
  rooms: rooms.map(named),
});

const sameInstant = (a, b) => Date.parse(a) === Date.parse(b);
const roomKey = (target) =>
  target.rooms
    .map((room) => room.id)
    .sort()
    .join('\n');

const isOff = (record) => record.withdrawn || record.cancelled;

function diffKind(before, after, type, field) {
  const changes = { added: [], removed: [], withdrawn: [], moved: [], edited: [] };
  for (const { id } of after[field]) {
    const now = resolveTarget(after, type, id);
    const was = resolveTarget(before, type, id);
    if (!was) {
      changes.added.push(describe(now));
    } else if (isCancelled(now)) {
      // A cancelled session speaks for its talks, unless one has only now come into it.
      const isNews = isOff(now.record) ? !isOff(was.record) : !isCancelled(was) && was.session.id !== now.session.id;
      if (isNews) changes.withdrawn.push(describe(now));
    } else if (isOff(was.record)) {
      changes.added.push(describe(now));
    } else {
      const newTime = !sameInstant(was.start, now.start) || !sameInstant(was.end, now.end);
      const newRoom = roomKey(was) !== roomKey(now);
      const edits = findEdits(before, after, type, id);
      if (newTime || newRoom) changes.moved.push({ ...describe(now), newTime, newRoom, edits, before: describe(was) });
      else if (edits.length > 0) changes.edited.push({ ...describe(now), edits });
    }
  }
  for (const { id } of before[field]) {
    if (!after[type](id)) changes.removed.push(describe(resolveTarget(before, type, id)));
  }
  return changes;
}

const renamedRooms = (before, after) =>
  after.rooms.flatMap((room) => {
    const was = before.room(room.id);
    return was && (was.nameJa !== room.nameJa || was.nameEn !== room.nameEn)
      ? { ...named(room), before: named(was) }
      : [];
  });

/**
 * What changed between two snapshots, for the import preview and the app's "What changed".
 * Gives `{sessions, talks}`, each `{added, removed, withdrawn, moved, edited}`, and `rooms: {renamed}`. A cancelled session is `withdrawn`.
 * An item is in one group at most, and a moved or edited one has the `edits` of `findEdits`. Entries need neither snapshot.
 */
export function diffPrograms(beforeSnapshot, afterSnapshot) {
  const before = openProgram(beforeSnapshot);
  const after = openProgram(afterSnapshot);
  return {
    sessions: diffKind(before, after, 'session', 'sessions'),
    talks: diffKind(before, after, 'talk', 'talks'),
    rooms: { renamed: renamedRooms(before, after) },
  };
}

/** `{corrected}`: the talks of `program` whose abstract differs between two Maps by talk id. No text is copied. */
export function diffAbstracts(program, before, after) {
  const differs = (was, now) => was && now && (was.bodyJa !== now.bodyJa || was.bodyEn !== now.bodyEn);
  const talks = program.talks.filter(({ id }) => differs(before.get(id), after.get(id)));
  return { corrected: talks.map(({ id }) => describe(resolveTarget(program, 'talk', id))) };
}

/** Changes with an empty list for each group that they lack, as those stored by an earlier release do. */
export const withAllGroups = (changes) => ({
  ...changes,
  ...Object.fromEntries(Object.entries(NO_CHANGES).map(([kind, groups]) => [kind, { ...groups, ...changes[kind] }])),
});

export const hasChanges = (changes) =>
  Object.keys(NO_CHANGES).some((kind) => Object.values(changes[kind]).some((entries) => entries.length > 0));

/** Counts for one kind of `diffPrograms`. An item with both a new time and a new room counts under each. */
export const countChanges = ({ added, removed, withdrawn, moved }) => ({
  added: added.length,
  removed: removed.length,
  withdrawn: withdrawn.length,
  newTime: moved.filter((entry) => entry.newTime).length,
  newRoom: moved.filter((entry) => entry.newRoom).length,
});

/** For one kind of `diffPrograms`, how many items have an edit of each field. */
export function countEdits({ moved, edited }) {
  const counts = {};
  for (const { field } of [...moved, ...edited].flatMap(({ edits = [] }) => edits))
    counts[field] = (counts[field] ?? 0) + 1;
  return counts;
}
