import { fetchPreview, sendPublish } from '../../api/account.js';
import { checkForUpdate } from '../program/update.js';
import { withToken } from './session.js';

export const previewProgram = () => withToken(fetchPreview);

/** Publishes what the preview of that `basis` showed. */
export const publishProgram = (basis) => async (dispatch) => {
  const published = await dispatch(withToken((token) => sendPublish(token, { basis })));
  // A new congress would replace the screen that shows its password.
  if (!published.password) dispatch(checkForUpdate());
  return published;
};
