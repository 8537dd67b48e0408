import { loadGoogle } from '../../platform/calendars/calendars.js';
import { googleVault } from '../../platform/calendars/googleVault.js';
import { changeSetting, selectSetting } from '../settings.js';
import { complain } from './messages.js';

export const selectGoogleConnected = (state) => selectSetting(state, 'googleConnected') === true;

/** Google has refused the tokens. The user still wants that calendar, so nothing goes to another in its place. */
export const selectGoogleExpired = (state) =>
  selectGoogleConnected(state) && selectSetting(state, 'googleExpired') === true;

export const markGoogleExpired = (expired) => async (dispatch, getState) => {
  if (Boolean(selectSetting(getState(), 'googleExpired')) !== expired)
    await dispatch(changeSetting('googleExpired', expired));
};

export const connectGoogle = () => async (dispatch) => {
  try {
    if (!(await (await loadGoogle()).account.connect())) return false;
    await dispatch(markGoogleExpired(false));
    await dispatch(changeSetting('googleConnected', true));
    return true;
  } catch {
    dispatch(complain('connectFailed', 'retry', () => dispatch(connectGoogle())));
    return false;
  }
};

/** Forgets the tokens and leaves the events. Revoking them would end the grant on all the user's devices. */
export const disconnectGoogle = () => async (dispatch) => {
  try {
    await googleVault.erase();
    await dispatch(changeSetting('googleConnected', false));
  } catch {
    dispatch(complain('disconnectFailed', 'retry', () => dispatch(disconnectGoogle())));
  }
};
