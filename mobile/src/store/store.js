import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { unlockSheetSlice } from './abstracts/sheet.js';
import { abstractsSlice } from './abstracts/slice.js';
import { unlockWaitSlice } from './abstracts/wait.js';
import { accountSlice } from './account/slice.js';
import { connectionSlice } from './connection.js';
import { filtersSlice } from './filters.js';
import { folderSlice } from './folder/folderSlice.js';
import { launchSlice } from './launch.js';
import { noticesSlice } from './notices/slice.js';
import { offlineCopySlice } from './offlineCopy/slice.js';
import { changesSlice } from './program/changesSlice.js';
import { programSlice } from './program/slice.js';
import { starredChangesSlice } from './program/starredChangesSlice.js';
import { settingsSlice } from './settings.js';
import { tagPickerSlice } from './tagPicker.js';
import { toastSlice } from './toasts.js';

const reducer = combineSlices(
  unlockSheetSlice,
  abstractsSlice,
  unlockWaitSlice,
  accountSlice,
  connectionSlice,
  filtersSlice,
  folderSlice,
  launchSlice,
  noticesSlice,
  offlineCopySlice,
  changesSlice,
  programSlice,
  starredChangesSlice,
  settingsSlice,
  tagPickerSlice,
  toastSlice,
);

/** `guards` are middleware that see each action first. */
export const createStore = (...guards) =>
  configureStore({
    reducer,
    devTools: __DEV__,
    // Both checks would walk the whole program at every action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        ...guards,
        createListenerMiddleware().middleware,
      ),
  });
