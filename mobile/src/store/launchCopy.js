import { writeLaunchCopy } from '../platform/launchCopy.js';
import { abstractsLocked, selectIsUnlocked, unlockFound } from './abstracts/slice.js';
import { listen } from './listen.js';
import { selectCongressId } from './program/slice.js';
import { applyLanguage, selectSettings, settingsChanged } from './settings.js';

export const applyLaunchCopy =
  ({ settings, unlockedFor }) =>
  (dispatch) => {
    dispatch(settingsChanged(settings));
    dispatch(applyLanguage());
    dispatch(unlockFound(unlockedFor));
  };

/** Keeps what the next launch draws its first frame from. */
export const startLaunchCopy = () => (dispatch, getState) => {
  const write = () => {
    const state = getState();
    const unlockedFor = selectIsUnlocked(state) ? selectCongressId(state) : null;
    writeLaunchCopy({ settings: selectSettings(state), unlockedFor });
  };
  write();
  return dispatch(listen([settingsChanged, unlockFound, abstractsLocked], write));
};
