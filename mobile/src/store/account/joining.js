// Signing in, and the question whether the folder that is nobody's should join the account.
import { countLive } from '@congress/core/folder/join.js';
import { verifyCode } from '../../api/account.js';
import { writeSecret } from '../../platform/secrets.js';
import { rearrangeFolders } from '../folder/folderThunks.js';
import { moveFolder } from '../folder/moveFolder.js';
import { readFolder } from '../folder/stored.js';
import { selectCongressId } from '../program/slice.js';
import { finishLeaving, signOut } from './leaving.js';
import { changeSession, TOKEN } from './session.js';
import { accountChanged, selectFolderOwner, selectIsSyncing, selectSession } from './slice.js';
import { shelfOf } from './stored.js';
import { syncNow, syncOrThrow } from './sync.js';

const placeOfOwner = (state, owner) => ({
  shelf: shelfOf(selectSession(state), owner),
  congressId: selectCongressId(state),
});

export const refreshOffer = () => async (dispatch, getState) => {
  const counts = selectIsSyncing(getState()) && countLive(await readFolder(placeOfOwner(getState(), null)));
  const isOffered = counts && selectIsSyncing(getState()) && Object.values(counts).some(Boolean);
  dispatch(accountChanged({ offer: isOffered ? counts : null }));
};

export const signIn = (email, code) => async (dispatch, getState) => {
  await dispatch(finishLeaving());
  const { token, account } = await verifyCode({ email, code });
  // Whoever was here leaves before the token changes, so that no interruption can pair it with their folder.
  await dispatch(finishLeaving());
  const before = selectSession(getState());
  if (before.account || (before.owner && before.owner !== account.email)) await dispatch(signOut());
  await writeSecret(TOKEN, token);
  // With no cursor the whole folder is sent again, which the account needs if it was deleted and made anew.
  await dispatch(changeSession(() => ({ account, owner: account.email, expired: null, cursors: {} })));
  await dispatch(refreshOffer());
  dispatch(syncNow());
};

export const closeOffer = () => changeSession(() => ({ asked: true }));

/** The user's yes to the question that named `email`. Says whether that account is still the one signed in. */
export const acceptOffer = (email) => async (dispatch, getState) => {
  // What the account holds has to be known, or a kept copy of its own folder would be added a second time.
  await dispatch(syncOrThrow());
  const state = getState();
  if (!selectIsSyncing(state) || selectFolderOwner(state) !== email) return false;
  await dispatch(rearrangeFolders(() => moveFolder(placeOfOwner(state, null), { to: placeOfOwner(state, email) })));
  await dispatch(refreshOffer());
  dispatch(syncNow());
  return true;
};
