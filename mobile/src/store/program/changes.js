import { NO_CHANGES, diffAbstracts, diffPrograms, hasChanges, withAllGroups } from '@congress/core/program/diff.js';
import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { i18n } from '../../locales/i18n.js';
import { readDocument, replaceDocument } from '../../platform/documents.js';
import { showToast } from '../toasts.js';
import { changesRequested, selectUpdates, updatesLoaded } from './changesSlice.js';
import { selectProgram, selectSnapshot } from './slice.js';
import { tellCorrectedAbstracts } from './starredChanges.js';

// Several updates are kept, since a second one can arrive before anyone has looked at the first.
const KEPT_UPDATES = 10;
const DOCUMENT = 'changes';

/** The user asks to see "What changed". The store cannot navigate, so the app listens for this. */

async function readUpdates(edition) {
  try {
    const updates = JSON.parse(await readDocument(DOCUMENT));
    return updates
      .filter(({ to }) => to.congressId === edition.congressId && !supersedes(to, edition))
      .map(withAllGroups);
  } catch {
    return [];
  }
}

export const loadUpdates = () => async (dispatch, getState) => {
  if (selectUpdates(getState())) return;
  const updates = await readUpdates(editionOf(selectSnapshot(getState())));
  if (!selectUpdates(getState())) dispatch(updatesLoaded(updates));
};

const keepAndAnnounce = (updates, update) => (dispatch) => {
  dispatch(updatesLoaded(updates));
  const action = { label: i18n.t('updates.whatChanged'), run: () => dispatch(changesRequested()) };
  dispatch(showToast({ text: i18n.t('updates.announced'), tone: 'success', ...(hasChanges(update) && { action }) }));
  // The program itself is already stored. Without room for the list, it lasts until the app closes.
  return replaceDocument(DOCUMENT, JSON.stringify(updates)).catch(() => {});
};

/** A version's program and its abstracts arrive apart, in either order, and each adds its `part` to one update. */
const addToUpdate = (editions, part) => async (dispatch, getState) => {
  await dispatch(loadUpdates());
  const updates = selectUpdates(getState());
  const begun = updates.find(({ to }) => to.publishedAt === editions.to.publishedAt);
  const update = { ...NO_CHANGES, ...editions, ...begun, ...part };
  const others = updates.filter((other) => other !== begun);
  await dispatch(keepAndAnnounce([update, ...others].slice(0, KEPT_UPDATES), update));
};

/** Another congress is a fresh start, not a list of changes. */
export function recordUpdate(before, after) {
  const editions = { from: editionOf(before), to: editionOf(after) };
  return editions.from.congressId === editions.to.congressId
    ? addToUpdate(editions, { ...editions, ...diffPrograms(before, after) })
    : keepAndAnnounce([], NO_CHANGES);
}

/**
 * Only an unlocked device learns of a corrected abstract, by comparing the two sets that it holds, each as
 * `selectAbstracts` gives it. The list names the talk and keeps none of the text, since it outlasts "Lock again".
 */
export const recordCorrectedAbstracts = (before, after) => async (dispatch, getState) => {
  const abstracts = diffAbstracts(selectProgram(getState()), before.byTalk, after.byTalk);
  if (abstracts.corrected.length === 0) return;
  await dispatch(addToUpdate({ from: before.edition, to: after.edition }, { abstracts }));
  await dispatch(tellCorrectedAbstracts(abstracts.corrected.map(({ id }) => id)));
};
