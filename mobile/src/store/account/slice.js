import { createAction, createSlice } from '@reduxjs/toolkit';
import { NO_SESSION } from './stored.js';

/** The user signed out, deleted the account, or made way for another. A 401 is no sign-out. */
export const signedOut = createAction('account/signedOut');

// `problem` is the last sync's. `offer` counts what is in the folder that is nobody's, while an account's hides it.
export const accountSlice = createSlice({
  name: 'account',
  initialState: { session: NO_SESSION, token: null, problem: null, offer: null },
  reducers: { accountChanged: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, problem: null, offer: null })),
});

export const { accountChanged } = accountSlice.actions;
export const selectSession = (state) => accountSlice.selectSlice(state).session;
export const selectAccount = (state) => selectSession(state).account;
export const selectIsStaff = (state) => selectAccount(state)?.role === 'staff';
export const selectToken = (state) => accountSlice.selectSlice(state).token;
export const selectSyncProblem = (state) => accountSlice.selectSlice(state).problem;
export const selectOffer = (state) => accountSlice.selectSlice(state).offer;

/** The email of the account whose folder is shown, or null. */
export const selectFolderOwner = (state) => selectSession(state).owner;

/** Whether the folder that is shown is that of the account that is signed in. */
export const selectIsSyncing = (state) => selectAccount(state)?.email === selectFolderOwner(state);
