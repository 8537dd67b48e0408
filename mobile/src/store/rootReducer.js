import { combineSlices } from '@reduxjs/toolkit';

/** Each slice adds itself with `injectInto(rootReducer)` when its module first runs, so launch pays only for its own. */
export const rootReducer = combineSlices({ started: () => true });
