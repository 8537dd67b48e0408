import { createSlice } from '@reduxjs/toolkit';

// `session` is stored: who is signed in, whether they chose to sync, and the cursor for each congress. Its `owner` is
// the email of the account that the folder on this device was last synced with, and outlives a sign-out.
export const NO_SESSION = { account: null, syncing: false, cursors: {}, lastSyncAt: null, owner: null, expired: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState: { session: NO_SESSION, token: null, problem: null },
  reducers: { accountChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { accountChanged } = accountSlice.actions;
export const selectSession = (state) => accountSlice.selectSlice(state).session;
export const selectAccount = (state) => selectSession(state).account;
export const selectToken = (state) => accountSlice.selectSlice(state).token;
export const selectSyncProblem = (state) => accountSlice.selectSlice(state).problem;
