import { staffCalls } from '../../api/staff.js';
import { perStore } from '../../utils/perStore.js';
import { selectToken } from '../account/slice.js';
import { ask, writeOnce } from './calls.js';

// The password that was last made here, for the printed sheet. It is never stored, and never in an address.
const memoryOf = perStore(() => ({ token: null, made: null }));

export const rememberPassword =
  ({ congressId, congressName, password }) =>
  (_, getState) =>
    void Object.assign(memoryOf(getState), {
      token: selectToken(getState()),
      made: { congressId, congressName, password },
    });

/** `{congressId, congressName, password}`, or null unless one was made during this sign-in. */
export const recallPassword = () => (_, getState) => {
  const { token, made } = memoryOf(getState);
  return token === selectToken(getState()) ? made : null;
};

export const loadPasswords = () => ask(staffCalls.passwords);

/** Without a `password`, the server generates one. */
export const setPassword = (congressId, password) => async (dispatch) => {
  const set = await dispatch(writeOnce(staffCalls.setPassword, { congressId, password }));
  if (!set.replacedOnPublish) dispatch(rememberPassword(set));
  return set;
};

export const revokeUnlocks = () => ask(staffCalls.revokeUnlocks, { body: {} });
