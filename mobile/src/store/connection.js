import { createAction, createSlice } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer.js';

export const cameToForeground = createAction('connection/cameToForeground');
export const wentToBackground = createAction('connection/wentToBackground');

/** A prompt to try again: the network came back, or the server answered after a time offline. */
export const reconnected = createAction('connection/reconnected');

const slice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    offlineChanged(state, { payload }) {
      state.offline = payload;
    },
  },
}).injectInto(rootReducer);

export const { offlineChanged } = slice.actions;
export const selectIsOffline = (state) => slice.selectSlice(state).offline;
