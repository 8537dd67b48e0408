import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { fetchEdition, fetchSnapshot } from '../../api/program.js';
import { cameToForeground, reconnected } from '../connection.js';
import { listen } from '../listen.js';
import { programOpened, selectSnapshot } from './slice.js';
import { storeSnapshot } from './stored.js';

/** Takes the server's program if it is newer. Resolves to 'updated', 'current' or 'failed'. */
export const checkForUpdate = () => async (dispatch, getState) => {
  const isNewer = (edition) => {
    const current = selectSnapshot(getState());
    return supersedes(edition, current && editionOf(current));
  };
  try {
    if (selectSnapshot(getState()) && !isNewer(await fetchEdition())) return 'current';
    const snapshot = await fetchSnapshot();
    if (!isNewer(editionOf(snapshot))) return 'current';
    await storeSnapshot(snapshot);
    dispatch(programOpened(snapshot));
    return 'updated';
  } catch {
    return 'failed';
  }
};

export const startProgramUpdates = () => (dispatch) => {
  dispatch(checkForUpdate());
  return dispatch(listen([cameToForeground, reconnected], () => dispatch(checkForUpdate())));
};
