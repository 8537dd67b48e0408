import { requestCode } from '../../api/account.js';
import { isBusy, withRetries } from '../../api/retry.js';
import { i18n } from '../../locales/i18n.js';
import { readInstallId } from '../installId.js';

/** Resolves to `{digits}`. A crowded server is asked again for as long as `isWanted()`. */
export const sendCode =
  (email, { onWait, isWanted } = {}) =>
  async () => {
    const installId = await readInstallId();
    const body = { email, language: i18n.language };
    return withRetries(() => requestCode(body, installId), { when: isBusy, onWait, isWanted });
  };
