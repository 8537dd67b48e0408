import { createAction, createSlice } from '@reduxjs/toolkit';

export const cameToForeground = createAction('connection/cameToForeground');
export const wentToBackground = createAction('connection/wentToBackground');

/** A prompt to try again: the network came back, or the server answered after a time offline. */
export const reconnected = createAction('connection/reconnected');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    offlineChanged(state, { payload }) {
      state.offline = payload;
    },
  },
});

export const { offlineChanged } = connectionSlice.actions;
export const selectIsOffline = (state) => connectionSlice.selectSlice(state).offline;
