import { fetchBumpPreview, sendBump } from '../../api/account.js';
import { checkForUpdate } from '../program/update.js';
import { withToken } from './session.js';

export const previewBump = () => withToken(fetchBumpPreview);

/** Publishes what the preview of that `basis` showed. */
export const bumpProgram = (basis) => async (dispatch) => {
  const published = await dispatch(withToken((token) => sendBump(token, { basis })));
  // A new congress would replace the screen that shows its password.
  if (!published.password) dispatch(checkForUpdate());
  return published;
};
