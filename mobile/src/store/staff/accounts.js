import { requestFirstAccount, staffCalls } from '../../api/staff.js';
import { enterSession } from '../account/joining.js';
import { refreshRole } from '../account/session.js';
import { ask, writeOnce } from './calls.js';

/** Uses the key of the link that the server printed, and signs in. */
export const createFirstAccount = (key, email) => async (dispatch) =>
  dispatch(enterSession(await dispatch(writeOnce(requestFirstAccount, { key, email }))));

export const loadAccounts = () => ask(staffCalls.accounts);

// The role may be that of whoever is signed in.
const changeRole = (call, body) => async (dispatch) => {
  await dispatch(ask(call, { body }));
  await dispatch(refreshRole()).catch(() => {});
};

/** `account` is `{email, role, booth}`. */
export const grantRole = (account) => changeRole(staffCalls.grantRole, account);

export const removeRole = (email) => changeRole(staffCalls.removeRole, { email });

export const issueCode = (email) => ask(staffCalls.issueCode, { body: { email } });
