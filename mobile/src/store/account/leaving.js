// A sign-out hides the account's folder in one write, and notes in the session what is left to do:
// `leaving: {owner, keepCopy, stays}`. That is then done, or done again at the next launch.
import { isUnsent } from '@congress/core/folder/syncDevice.js';
import { eraseAccount, revokeToken, verifyCode } from '../../api/account.js';
import { readSecret, removeSecret, writeSecret } from '../../platform/secrets.js';
import { createTurns } from '../../utils/inTurn.js';
import { rearrangeFolders } from '../folder/folderThunks.js';
import { moveFolder } from '../folder/moveFolder.js';
import { retryDrafts } from '../folder/notes.js';
import { listCongresses } from '../folder/stored.js';
import { forgetSearches } from '../search/recent.js';
import { changeSession, loadSession, TOKEN, withToken } from './session.js';
import { selectToken, signedOut } from './slice.js';
import { NO_SESSION, shelfOf } from './stored.js';

/** Which of the account's records wait for it on the device, hidden. */
const STAYS = { unsent: isUnsent, all: () => true, none: () => false };

const RETIRED_TOKENS = 'signed-out';

const inTokenTurn = createTurns();
const inLeavingTurn = createTurns();

const readRetired = async () => (await readSecret(RETIRED_TOKENS))?.split(' ') ?? [];

const changeRetired = (change) =>
  inTokenTurn(async () => {
    const tokens = change(await readRetired());
    await (tokens.length > 0 ? writeSecret(RETIRED_TOKENS, tokens.join(' ')) : removeSecret(RETIRED_TOKENS));
  });

async function revoke(token) {
  await revokeToken(token).catch((error) => error.status === 401 || Promise.reject(error));
  await changeRetired((tokens) => tokens.filter((other) => other !== token));
}

/** Runs `task`, which puts `token` out of use here, and then ends it on the server: now, or once that can be reached. */
export async function retiring(token, task) {
  // Full storage must not keep anyone signed in.
  if (token) await changeRetired((tokens) => [...tokens, token]).catch(() => {});
  try {
    await task();
  } finally {
    if (token) revoke(token).catch(() => {});
  }
}

/** Ends the tokens of sign-outs that the server has not heard of yet. */
export const revokeRetiredTokens = () => async () => Promise.all((await readRetired()).map(revoke));

export const finishLeaving = () => (dispatch) =>
  inLeavingTurn(async () => {
    const session = await dispatch(loadSession());
    if (!session.leaving) return;
    const { owner, keepCopy, stays } = session.leaving;
    const shelf = shelfOf(session, owner);
    async function clearShelf() {
      for (const congressId of await listCongresses(shelf)) {
        const to = keepCopy && { shelf: shelfOf(session, null), congressId };
        await moveFolder({ shelf, congressId }, { to, asCopy: true, stays: STAYS[stays] });
      }
    }
    await dispatch(forgetSearches());
    await dispatch(rearrangeFolders(clearShelf));
    await dispatch(changeSession(() => ({ leaving: null })));
    await dispatch(retryDrafts());
  });

const leave = (fields) => async (dispatch) => {
  await dispatch(
    changeSession(({ owner, firstOwner, leaving }) => ({
      ...NO_SESSION,
      firstOwner,
      leaving: owner ? { owner, ...fields } : leaving,
    })),
  );
  await removeSecret(TOKEN);
  dispatch(signedOut());
  await dispatch(finishLeaving());
};

export const signOut =
  ({ keepCopy = false } = {}) =>
  async (dispatch, getState) => {
    await dispatch(loadSession());
    const token = selectToken(getState());
    // After a 401 the account may be gone from the server, and this device alone may hold its folder.
    await retiring(token, () => dispatch(leave({ keepCopy, stays: token ? 'unsent' : 'all' })));
  };

/** The folder stays on this device, as nobody's. */
const AFTER_DELETION = { keepCopy: true, stays: 'none' };

export const deleteAccount = () => async (dispatch) => {
  await dispatch(withToken(eraseAccount));
  await dispatch(leave(AFTER_DELETION));
};

/** Deletes any account without signing in to it, so that its folder never comes to what may be a borrowed device. */
export const deleteAccountByCode = (email, code) => async (dispatch) => {
  const { token, account } = await verifyCode({ email, code });
  await eraseAccount(token);
  const { owner } = await dispatch(loadSession());
  if (owner === account.email) await dispatch(leave(AFTER_DELETION));
};
