import { MINUTE } from '@congress/core/time/clock.js';
import { v4 as randomId } from 'uuid';
import { ApiError } from '../../api/ApiError.js';
import { withRetries } from '../../api/retry.js';
import { i18n } from '../../locales/i18n.js';
import { perStore } from '../../utils/perStore.js';
import { refreshRole, withToken } from '../account/session.js';

/** Makes one of `staffCalls` as the account that is signed in. The server words its reply in the app's language. */
export const ask =
  (call, options = {}) =>
  async (dispatch) => {
    const headers = { 'Accept-Language': i18n.language, ...options.headers };
    try {
      return await dispatch(withToken((token) => call({ ...options, token, headers })));
    } catch (error) {
      if (error.code === 'forbidden') await dispatch(refreshRole()).catch(() => {});
      throw error;
    }
  };

/** After this, the same request is a new wish, and no longer a second try. */
const RETRY_WINDOW = 10 * MINUTE;

const doubtOf = perStore(() => ({ last: null }));

const leavesDoubt = (error) => error.name === 'ApiError' && (error.kind !== 'refused' || error.status >= 500);

/**
 * A write that must happen once. Without a clear reply it rejects with the code 'unconfirmed', and the same request
 * then goes out under the same `requestId`, to which the server gives its first reply again.
 */
export const writeOnce = (call, fields) => async (dispatch, getState) => {
  const doubt = doubtOf(getState);
  const text = JSON.stringify(fields);
  const { last } = doubt;
  const isRetry = last?.call === call && last.text === text && Date.now() - last.at < RETRY_WINDOW;
  const body = { ...fields, requestId: isRetry ? last.requestId : randomId() };
  doubt.last = null;
  try {
    return await withRetries(() => dispatch(ask(call, { body })), { when: leavesDoubt, tries: 2 });
  } catch (error) {
    if (!leavesDoubt(error)) throw error;
    doubt.last = { call, text, requestId: body.requestId, at: Date.now() };
    throw new ApiError(error.kind, { code: 'unconfirmed' });
  }
};
