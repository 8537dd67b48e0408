// Folders passing between an account and nobody. Each step can be cut short and run again.
import { addFavorites, addNote } from '@congress/core/folder/join.js';
import { KINDS } from '@congress/core/folder/records.js';
import { removeValue, writeValue } from '../../platform/keyValue.js';
import { keyAt, readFolder } from './stored.js';

/**
 * Removes the records at `from` but those that `stays(record)`, having added them to the folder at `to` if there is
 * one. Notes go one at a time, so that storage need not hold them twice.
 */
export async function moveFolder(from, { to, asCopy, stays = () => false }) {
  const source = await readFolder(from);
  const remove = (kind, record) => stays(record) || removeValue(keyAt(from, kind, record.id));
  if (to) {
    const into = await readFolder(to);
    const store = (kind, record) => writeValue(keyAt(to, kind, record.id), record);
    for (const [kind, records] of Object.entries(addFavorites(into, source, { asCopy }))) {
      for (const record of records) await store(kind, record);
    }
    for (const note of Object.values(source.notes)) {
      const added = addNote(into.notes, note, { asCopy });
      if (added) await store('notes', added);
      await remove('notes', note);
    }
  }
  // Tags go last, so that a favorite that is left behind still has them.
  for (const kind of [...KINDS].reverse()) {
    await Promise.all(Object.values(source[kind]).map((record) => remove(kind, record)));
  }
}
