import { fetchAccount } from '../../api/account.js';
import { i18n } from '../../locales/i18n.js';
import { writeValue } from '../../platform/keyValue.js';
import { readSecret, removeSecret } from '../../platform/secrets.js';
import { createTurns } from '../../utils/inTurn.js';
import { folderSwitched, selectFolder } from '../folder/folderSlice.js';
import { showToast } from '../toasts.js';
import { accountChanged, selectToken } from './slice.js';
import { readSession, SESSION_KEY, shownShelf } from './stored.js';

export const TOKEN = 'sign-in';

const inTurn = createTurns();

/** The folder stays the account's, and stays in view. */
const expire = ({ account }) => account && { account: null, expired: account.email };

async function read(dispatch, getState) {
  const [stored, token] = await Promise.all([readSession(), readSecret(TOKEN)]);
  // A phone restored from a backup has the session and not the token.
  const session = token ? stored : { ...stored, ...expire(stored) };
  dispatch(accountChanged({ session, token: session.account && token }));
  if (shownShelf(session) !== selectFolder(getState()).shelf) dispatch(folderSwitched(shownShelf(session)));
  return session;
}

export const loadSession = () => (dispatch, getState) => inTurn(() => read(dispatch, getState));

/** Stores what `change(session)` gives, over what is on disk, which another browser tab may have written. */
export const changeSession = (change) => (dispatch, getState) =>
  inTurn(async () => {
    const session = await read(dispatch, getState);
    await writeValue(SESSION_KEY, { ...session, ...change(session) });
    return read(dispatch, getState);
  });

/** Runs `call(token)`. A 401 ends the session and keeps the folder. */
export const withToken = (call) => async (dispatch, getState) => {
  const token = selectToken(getState());
  try {
    return await call(token);
  } catch (error) {
    if (error.status !== 401 || !token) throw error;
    // Somebody may have signed out or in meanwhile, in this tab or another.
    await dispatch(loadSession());
    if (token === selectToken(getState())) {
      await dispatch(changeSession(expire));
      await removeSecret(TOKEN);
      dispatch(showToast({ text: i18n.t('account.problems.not_signed_in') }));
    }
    throw error;
  }
};

export const refreshRole = () => async (dispatch, getState) => {
  if (!selectToken(getState())) return;
  const account = await dispatch(withToken(fetchAccount));
  await dispatch(changeSession((session) => session.account?.id === account.id && { account }));
};
