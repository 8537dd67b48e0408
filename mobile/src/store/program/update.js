import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { fetchEdition, fetchSnapshot } from '../../api/program.js';
import { perStore } from '../../utils/perStore.js';
import { problemOf } from '../problems.js';
import { recordUpdate } from './changes.js';
import { programOpened, selectSnapshot } from './slice.js';
import { tellStarredChanges } from './starredChanges.js';
import { improvesOn, storeSnapshot } from './stored.js';

// `unsaved` is true while a browser shows a program that it had no room to keep.
const workOf = perStore(() => ({ check: null, unsaved: false }));

/** False while a browser shows a program that it had no room to keep. */
export const isProgramStored = () => (_, getState) => !workOf(getState).unsaved;

const check = () => async (dispatch, getState) => {
  const work = workOf(getState);
  const save = (snapshot) =>
    storeSnapshot(snapshot).then(
      () => true,
      () => false,
    );
  const before = selectSnapshot(getState());

  if (work.unsaved) work.unsaved = !(await save(before));
  if (before && !improvesOn(await fetchEdition(), before)) return 'current';
  const snapshot = await fetchSnapshot(before?.partial ? null : before);
  // A cache on the way gave an older program than the server has just named.
  if (!improvesOn(editionOf(snapshot), before)) return 'invalid';

  const saved = await save(snapshot);
  // Showing it would bring the old program back at the next launch, without a word.
  if (!saved && before && !work.unsaved) return 'storage';
  work.unsaved = !saved;
  dispatch(programOpened(snapshot));
  if (before && !supersedes(editionOf(snapshot), editionOf(before))) return 'current';
  if (before?.congress.id === snapshot.congress.id) await dispatch(tellStarredChanges(before));
  if (before) await dispatch(recordUpdate(before, snapshot));
  return 'updated';
};

/**
 * Takes the server's program if it is newer: validated, stored in one step, and only then shown. Resolves to 'updated',
 * 'current' or one of `problemOf`. A call during a check shares that check.
 */
export const checkForUpdate = () => (dispatch, getState) => {
  const work = workOf(getState);
  work.check ??= dispatch(check())
    .catch(problemOf)
    .finally(() => (work.check = null));
  return work.check;
};
