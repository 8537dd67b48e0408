import { v4 as randomId } from 'uuid';
import { fetchPreview, sendPublish } from '../../api/account.js';
import { ApiError } from '../../api/ApiError.js';
import { withRetries } from '../../api/retry.js';
import { checkForUpdate } from '../program/update.js';
import { withToken } from './session.js';

const leavesDoubt = (error) => error.name === 'ApiError' && (error.kind !== 'refused' || error.status >= 500);

/** However often this preview is sent, its `requestId` makes the server publish once and give the same reply. */
export const previewProgram = () => async (dispatch) => ({
  ...(await dispatch(withToken(fetchPreview))),
  requestId: randomId(),
});

/** Publishes what the preview showed. Without a clear reply, it rejects with the code 'publish_unconfirmed'. */
export const publishProgram =
  ({ basis, requestId }) =>
  async (dispatch) => {
    const send = () => dispatch(withToken((token) => sendPublish(token, { basis, requestId })));
    const published = await withRetries(send, { when: leavesDoubt, tries: 2 }).catch((error) => {
      throw leavesDoubt(error) ? new ApiError(error.kind, { code: 'publish_unconfirmed' }) : error;
    });
    // A new congress would replace the screen that shows its password.
    if (!published.password) dispatch(checkForUpdate());
    return published;
  };
