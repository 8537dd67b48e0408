// The draft is shown by the attendees' own screens, from a store of its own that lives only in memory.
import { editionOf } from '@congress/core/program/edition.js';
import { staffCalls } from '../../api/staff.js';
import { abstractsLoaded, unlockFound } from '../abstracts/slice.js';
import { folderRead, placeOf, selectFolder } from '../folder/folderSlice.js';
import { programOpened, selectSnapshot } from '../program/slice.js';
import { settingsSlice } from '../settings.js';
import { createStore } from '../store.js';
import { ask } from './calls.js';

/** Only thunks reach the disk and the network. Here none runs, and each resolves to false, for "not done". */
const withoutThunks = () => (next) => (action) =>
  typeof action === 'function' ? Promise.resolve(false) : next(action);

function dataAddress(url, bytes) {
  const pieces = [];
  for (let at = 0; at < bytes.length; at += 8192) pieces.push(String.fromCharCode(...bytes.subarray(at, at + 8192)));
  return `data:image/${url.split('.').pop().replace('jpg', 'jpeg')};base64,${btoa(pieces.join(''))}`;
}

/** A `source` by URL for each image that the published program lacks, since only staff may fetch those. */
async function fetchNewImages(dispatch, draft, published) {
  const images = {};
  for (const url of Object.keys(draft.imageSizes).filter((other) => !published.imageSizes[other])) {
    images[url] = { uri: dataAddress(url, await dispatch(ask(staffCalls.draftImage(url)))) };
  }
  return images;
}

/** Resolves to the store of an unlocked device with the draft as its program, and an empty folder. */
export const openDraftStore = () => async (dispatch, getState) => {
  const [snapshot, { abstracts }] = await Promise.all([
    dispatch(ask(staffCalls.draftSnapshot)),
    dispatch(ask(staffCalls.draftAbstracts)),
  ]);
  const images = await fetchNewImages(dispatch, snapshot, selectSnapshot(getState()));

  const store = createStore(withoutThunks);
  store.dispatch(settingsSlice.actions.settingsChanged(settingsSlice.selectSlice(getState())));
  store.dispatch(programOpened({ ...snapshot, draft: { images } }));
  store.dispatch(folderRead({ place: placeOf(selectFolder(store.getState())), ready: true }));
  store.dispatch(unlockFound(snapshot.congress.id));
  store.dispatch(abstractsLoaded({ ...editionOf(snapshot), abstracts }));
  return store;
};
