import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { isFar, middleDay } from '@congress/core/publishing/move.js';
import { fetchEdition } from '../../api/program.js';
import { fetchAbstracts } from '../../api/unlock.js';
import { createTurns } from '../../utils/inTurn.js';
import { perStore } from '../../utils/perStore.js';
import { problemOf } from '../problems.js';
import { recordCorrectedAbstracts } from '../program/changes.js';
import { selectCongressId, selectSnapshot } from '../program/slice.js';
import { checkForUpdate } from '../program/update.js';
import {
  abstractsLoaded,
  abstractsLocked,
  downloadEnded,
  downloadProgressed,
  selectAbstracts,
  selectAbstractsAreStale,
  selectAbstractsRead,
  unlockFound,
} from './slice.js';
import {
  eraseUnlock,
  readFlag,
  readStoredAbstracts,
  readToken,
  removeFlag,
  storeAbstracts,
  storeFlag,
  storeGrant,
} from './stored.js';

// Whatever touches the stored abstracts takes a turn. `unsaved` is a download that the device had no room for.
const workOf = perStore(() => ({ inTurn: createTurns(), running: null, waiting: null, unsaved: null }));

function interrupt(work) {
  work.running?.abort();
  work.unsaved = null;
}

/** A step's result, unless the abstracts were locked while it ran. */
async function unlessAborted(signal, step) {
  const result = await step;
  if (signal.aborted) throw new Error('Aborted');
  return result;
}

/** Resolves to a problem, or to null if the abstracts now are as new as the server's. */
const download = (signal) => async (dispatch, getState) => {
  const congressId = selectCongressId(getState());
  const loaded = selectAbstracts(getState());
  if (loaded) {
    // A bundled program can be ahead of its server, which then has nothing better to send.
    const offered = await unlessAborted(signal, fetchEdition());
    if (offered.congressId !== congressId || !supersedes(offered, loaded.edition)) return null;
  }
  const token = await unlessAborted(signal, readToken());
  if (!token) return 'revoked';
  const onProgress = (fraction) => signal.aborted || dispatch(downloadProgressed(fraction));
  onProgress(0);
  const held = loaded && { ...loaded.edition, abstracts: [...loaded.byTalk.values()] };
  const set = await unlessAborted(signal, fetchAbstracts(token, { held, signal, onProgress }));
  if (set.congressId !== congressId) return 'invalid';
  dispatch(abstractsLoaded(set));
  workOf(getState).unsaved = set;
  if (loaded) dispatch(recordCorrectedAbstracts(loaded, selectAbstracts(getState())));
  if (supersedes(set, editionOf(selectSnapshot(getState())))) dispatch(checkForUpdate());
  return null;
};

const catchUp = (signal) => async (dispatch, getState) => {
  const work = workOf(getState);
  if (!selectAbstractsRead(getState())) {
    dispatch(abstractsLoaded(await unlessAborted(signal, readStoredAbstracts(selectCongressId(getState())))));
  }
  const wanted = !selectAbstracts(getState()) || selectAbstractsAreStale(getState());
  const problem = wanted ? await dispatch(download(signal)) : null;
  if (work.unsaved) {
    await storeAbstracts(work.unsaved);
    work.unsaved = null;
  }
  return problem;
};

const lockNow = () => (dispatch, getState) => {
  workOf(getState).unsaved = null;
  dispatch(abstractsLocked());
  return eraseUnlock();
};

const reconcile = (signal) => async (dispatch, getState) => {
  const flag = await unlessAborted(signal, readFlag());
  const edition = editionOf(selectSnapshot(getState()));
  if (flag?.congressId !== edition.congressId) {
    // A newer congress's flag is that of another browser tab, which is ahead of this one.
    if (!flag || supersedes(edition, flag)) await dispatch(lockNow());
    return null;
  }
  // Next year's program under last year's id would show last year's abstracts under its talks.
  const day = middleDay(selectSnapshot(getState()));
  if (isFar(flag.day, day) && supersedes(edition, flag)) return dispatch(lockNow()).then(() => null);
  if (day && !flag.day && !supersedes(flag, edition)) {
    await unlessAborted(signal, storeFlag({ ...flag, day }).catch(problemOf));
  }
  dispatch(unlockFound(flag.congressId));
  const explain = (error) => (error.code === 'invalid_token' ? 'revoked' : problemOf(error));
  const problem = await dispatch(catchUp(signal)).catch((error) => signal.aborted || explain(error));
  if (signal.aborted) return null;
  // With neither abstracts nor a token to fetch them, the device is as good as locked.
  if (problem === 'revoked' && !selectAbstracts(getState())) await dispatch(lockNow());
  else dispatch(downloadEnded(problem));
  return problem;
};

/**
 * Brings memory in line with the device, and the device with the program: erases what is no longer unlocked, loads
 * what is stored, and downloads what is missing or old. Safe to call at any time. Resolves to a problem or null.
 */
export const refreshAbstracts = () => (dispatch, getState) => {
  const work = workOf(getState);
  work.waiting ??= work.inTurn(() => {
    work.waiting = null;
    const { signal } = (work.running = new AbortController());
    return dispatch(reconcile(signal)).catch((error) => (signal.aborted ? null : problemOf(error)));
  });
  return work.waiting;
};

/** Rejects if the token cannot be stored. */
export const acceptGrant = (grant) => (dispatch, getState) => {
  const work = workOf(getState);
  work.running?.abort();
  work.waiting = null;
  return work.inTurn(async () => {
    await storeGrant(grant);
    dispatch(unlockFound(grant.congressId));
  });
};

/** Rejects if something could not be erased. A write that is under way is erased after it ends. */
export const lockAbstracts = () => async (dispatch, getState) => {
  const work = workOf(getState);
  interrupt(work);
  await removeFlag();
  interrupt(work);
  dispatch(abstractsLocked());
  await work.inTurn(() => dispatch(lockNow()));
};
