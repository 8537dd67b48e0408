import { readValue } from '../../platform/keyValue.js';
import { unlockFound } from './slice.js';

/** Holds the edition that was unlocked. Writing it is the one step that unlocks, and removing it the one that locks. */
export const UNLOCK_FLAG = 'unlock';

/** Runs at launch, so the abstracts themselves are left for later. */
export const restoreUnlock = () => async (dispatch) => {
  const flag = await readValue(UNLOCK_FLAG);
  dispatch(unlockFound(flag?.congressId ?? null));
};
