// Signing in, and the question whether the folder that is nobody's should join the account.
import { countLive } from '@congress/core/folder/join.js';
import { verifyCode } from '../../api/account.js';
import { writeSecret } from '../../platform/secrets.js';
import { rearrangeFolders } from '../folder/folderThunks.js';
import { moveFolder } from '../folder/moveFolder.js';
import { readFolder } from '../folder/stored.js';
import { selectCongressId } from '../program/slice.js';
import { finishLeaving, retiring, signOut } from './leaving.js';
import { changeSession, TOKEN } from './session.js';
import { accountChanged, selectFolderOwner, selectIsSyncing, selectSession, selectToken } from './slice.js';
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

/** Takes up a sign-in that the server has granted. One from the staff desk opens no folder. */
export const enterSession =
  ({ token, account }) =>
  async (dispatch, getState) => {
    const owner = account.deskOnly ? null : account.email;
    // Whoever was here leaves before the token changes, so that no interruption can pair it with their folder.
    await dispatch(finishLeaving());
    const before = selectSession(getState());
    const isRenewal = before.account?.id === account.id && [null, owner].includes(before.owner);
    if (before.account ? !isRenewal : before.owner && before.owner !== owner) await dispatch(signOut());
    await retiring(selectToken(getState()), async () => {
      await writeSecret(TOKEN, token);
      // With no cursor the whole folder is sent again, which the account needs if it was deleted and made anew.
      await dispatch(changeSession(() => ({ account, owner, expired: null, cursors: {} })));
    });
    await dispatch(refreshOffer());
    dispatch(syncNow());
  };

export const signIn = (email, code) => async (dispatch) => {
  await dispatch(finishLeaving());
  await dispatch(enterSession(await verifyCode({ email, code })));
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
