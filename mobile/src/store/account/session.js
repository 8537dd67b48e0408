import { eraseAccount, fetchAccount, requestCode, revokeToken, verifyCode } from '../../api/account.js';
import { i18n } from '../../locales/i18n.js';
import { readValue, writeValue } from '../../platform/keyValue.js';
import { readSecret, removeSecret, writeSecret } from '../../platform/secrets.js';
import { eraseFolder } from '../folder/folderThunks.js';
import { createTurns } from '../../utils/inTurn.js';
import { showToast } from '../toasts.js';
import { accountChanged, NO_SESSION, selectAccount, selectSession, selectToken } from './slice.js';

export const SESSION_KEY = 'account/session';
const TOKEN = 'sign-in';

const inTurn = createTurns();

async function read(dispatch) {
  const [stored, token] = await Promise.all([readValue(SESSION_KEY), readSecret(TOKEN)]);
  // A phone restored from a backup has the session and not the token.
  const session = stored?.account && !token ? { ...NO_SESSION, owner: stored.owner } : (stored ?? NO_SESSION);
  dispatch(accountChanged({ session, token: session.account && token }));
  return session;
}

export const loadSession = () => (dispatch) => inTurn(() => read(dispatch));

/** Stores what `change(session)` gives, over what is on disk, which another browser tab may have written. */
export const changeSession = (change) => (dispatch) =>
  inTurn(async () => {
    const session = await read(dispatch);
    await writeValue(SESSION_KEY, { ...session, ...(await change(session)) });
    await read(dispatch);
  });

const endSession = (fields) => async (dispatch) => {
  await dispatch(changeSession(({ owner }) => ({ ...NO_SESSION, owner, ...fields })));
  await removeSecret(TOKEN);
  dispatch(accountChanged({ problem: null }));
};

/** Runs `call(token)`. A 401 ends the session and keeps the folder. */
export const withToken = (call) => async (dispatch, getState) => {
  const token = selectToken(getState());
  try {
    return await call(token);
  } catch (error) {
    if (error.status === 401 && token && token === selectToken(getState())) {
      await dispatch(endSession({ expired: selectAccount(getState()).email }));
      dispatch(showToast({ text: i18n.t('account.problems.not_signed_in') }));
    }
    throw error;
  }
};

export const sendCode = (email) => () => requestCode({ email, language: i18n.language });

/** Says whether the folder may sync with the account unasked: it is that account's own, or nobody's yet. */
export const signIn = (email, code) => async (dispatch, getState) => {
  const { token, account } = await verifyCode({ email, code });
  // Syncing stops before the token changes, so that no interruption can send this folder to the new account.
  await dispatch(endSession());
  await writeSecret(TOKEN, token);
  await dispatch(changeSession(() => ({ account })));
  return isOwnFolder(selectSession(getState()));
};

export const isOwnFolder = ({ owner, account }) => !owner || owner === account?.email;

export const refreshRole = () => async (dispatch, getState) => {
  if (!selectToken(getState())) return;
  const account = await dispatch(withToken(fetchAccount));
  await dispatch(changeSession((session) => (session.account?.id === account.id ? { account } : {})));
};

export const signOut =
  ({ erase = false } = {}) =>
  async (dispatch, getState) => {
    revokeToken(selectToken(getState())).catch(() => {});
    await dispatch(endSession());
    if (!erase) return;
    await dispatch(eraseFolder());
    await dispatch(changeSession(() => ({ owner: null })));
  };

/** The folder on this device stays. */
export const deleteAccount = () => async (dispatch) => {
  await dispatch(withToken(eraseAccount));
  await dispatch(endSession());
};
