import { countChanges, diffPrograms } from '@congress/core/program/diff.js';
import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { readDocument, replaceDocument } from '../../platform/documents.js';
import { selectUpdates, updatesLoaded } from './changesSlice.js';
import { selectSnapshot } from './slice.js';

// Several updates are kept, since a second one can arrive before anyone has looked at the first.
const KEPT_UPDATES = 10;
const DOCUMENT = 'changes';

async function readUpdates(edition) {
  try {
    const updates = JSON.parse(await readDocument(DOCUMENT));
    return updates.filter(({ to }) => to.congressId === edition.congressId && !supersedes(to, edition));
  } catch {
    return [];
  }
}

export const loadUpdates = () => async (dispatch, getState) => {
  if (selectUpdates(getState())) return;
  const updates = await readUpdates(editionOf(selectSnapshot(getState())));
  if (!selectUpdates(getState())) dispatch(updatesLoaded(updates));
};

const isEmptyUpdate = ({ sessions, talks }) =>
  [sessions, talks].every((changes) => Object.values(countChanges(changes)).every((count) => count === 0));

/** Resolves to whether there is anything to list. Another congress is a fresh start, not a list of changes. */
export const recordUpdate = (before, after) => async (dispatch, getState) => {
  const [from, to] = [editionOf(before), editionOf(after)];
  const update = from.congressId === to.congressId && { from, to, ...diffPrograms(before, after) };
  const updates = update ? [update, ...(selectUpdates(getState()) ?? (await readUpdates(from)))] : [];
  const kept = updates.slice(0, KEPT_UPDATES);
  dispatch(updatesLoaded(kept));
  // The program itself is already stored. Without room for the list, it lasts until the app closes.
  await replaceDocument(DOCUMENT, JSON.stringify(kept)).catch(() => {});
  return Boolean(update) && !isEmptyUpdate(update);
};
