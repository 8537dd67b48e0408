import { releaseStrayOverflow } from '@congress/core/folder/notes.js';
import { folderKeyPrefix, KINDS } from '@congress/core/folder/records.js';
import { refreshTargets } from '@congress/core/folder/targets.js';
import { watchValues } from '../../platform/keyValue.js';
import { watchPageClose, watchPageRestore } from '../../platform/pageClose.js';
import { cameToForeground } from '../connection.js';
import { listen } from '../listen.js';
import { programOpened, selectCongressId, selectProgram } from '../program/slice.js';
import { folderSwitched, selectAllDrafts, selectFolder } from './folderSlice.js';
import { rereadFolder, rereadRecords, updateFolder } from './folderThunks.js';
import { retryDrafts } from './notes.js';

const OTHER_TAB_DELAY_MS = 20;

// Also loads the folder. What fails here is tried again at the next launch, and My Folder tells of a failed read.
const followProgram = () => async (dispatch, getState) => {
  const update = (change) => dispatch(updateFolder(selectCongressId(getState()), change)).catch(() => {});
  await update((folder) => refreshTargets(selectProgram(getState()), folder));
  await update(({ notes }) => ({ notes: releaseStrayOverflow(notes) }));
};

// A sync in another tab writes hundreds of records, so they are taken over in batches.
const followOtherTabs = () => (dispatch, getState) => {
  let keys = [];
  let timer;
  const reread = () => {
    dispatch(rereadRecords(keys)).catch(() => {});
    keys = [];
  };
  const stop = watchValues((key) => {
    const { congressId, shelf } = selectFolder(getState());
    const prefix = folderKeyPrefix(congressId, shelf);
    const [kind, id] = key.slice(prefix.length).split('/');
    if (!key.startsWith(prefix) || !KINDS.includes(kind)) return;
    if (keys.push({ kind, id }) === 1) timer = setTimeout(reread, OTHER_TAB_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
};

// Cancelling the event makes the browser ask first.
const guardDrafts = () => (_, getState) =>
  watchPageClose((event) => {
    if (selectAllDrafts(getState()).length > 0) event.preventDefault();
  });

export const startFolder = () => (dispatch) => {
  const stops = [
    dispatch(followOtherTabs()),
    dispatch(guardDrafts()),
    dispatch(listen([programOpened, folderSwitched], () => dispatch(followProgram()))),
    // The user may have been away to free some storage.
    dispatch(listen([cameToForeground], () => dispatch(retryDrafts()))),
    watchPageRestore(() => dispatch(rereadFolder()).catch(() => {})),
  ];
  dispatch(followProgram());
  return () => stops.forEach((stop) => stop());
};
