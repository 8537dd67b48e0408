import { saveFavorite, createNote, createTag } from '@congress/core/folder/edits.js';
import { describeTarget, KINDS, recordKey } from '@congress/core/folder/records.js';
import { openProgram, resolveTarget } from '@congress/core/program/lookups.js';

// Written out, so that a release which stops reading these keys fails the tests.
const STORAGE_FORMAT = 'congress-1';

/** A folder's records as the app stores them. Favorites and notes are on the program's first sessions and talks. */
export function buildFolder(snapshot, { tags: tagCount = 0, favorites = 0, notes = 0, noteText = 'メモ' }) {
  const program = openProgram(snapshot);
  const items = [...program.sessions.map(({ id }) => ['session', id]), ...program.talks.map(({ id }) => ['talk', id])];
  const aims = items.map(([targetType, targetId]) => ({
    targetType,
    targetId,
    target: describeTarget(resolveTarget(program, targetType, targetId)),
  }));
  const tags = Array.from({ length: tagCount }, (_, n) => createTag({ name: `Tag ${n + 1}`, color: '#2874A6' }, n));
  const tagIds = (n) => (tagCount ? [tags[n % tagCount].id] : []);
  return {
    congressId: snapshot.congress.id,
    tags,
    favorites: aims.slice(0, favorites).map((aim, n) => saveFavorite(undefined, { ...aim, tagIds: tagIds(n) })),
    notes: aims.slice(0, notes).map((aim) => createNote({ ...aim, text: noteText })),
  };
}

/** Puts a folder in the storage of the page's site. The app finds it at its next launch. */
export function storeFolder(page, folder) {
  const pairs = KINDS.flatMap((kind) =>
    folder[kind].map((record) => [
      `${STORAGE_FORMAT}/${recordKey(folder.congressId, kind, record.id)}`,
      JSON.stringify(record),
    ]),
  );
  return page.evaluate((entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)), pairs);
}

/** Stars the sessions and talks of these ids in the page's storage for `server`. */
export async function storeStars(page, server, ids) {
  await page.goto(`${server.url}/program/version`);
  const program = openProgram(await (await fetch(`${server.url}/program/snapshot`)).json());
  const favorites = ids.map((targetId) => {
    const targetType = program.talk(targetId) ? 'talk' : 'session';
    const target = describeTarget(resolveTarget(program, targetType, targetId));
    return saveFavorite(undefined, { targetType, targetId, target });
  });
  await storeFolder(page, { congressId: program.congress.id, tags: [], favorites, notes: [] });
}

export const openSegment = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const noteInput = (page) => page.getByRole('textbox', { name: 'Note text' });
