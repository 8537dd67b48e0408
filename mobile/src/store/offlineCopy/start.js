import { fetchImage } from '../../api/program.js';
import { i18n } from '../../locales/i18n.js';
import { cacheApp, reloadApp } from '../../platform/appCache.js';
import { bundledEdition } from '../../platform/bundledProgram.js';
import { hasImage, keepOnlyImages, storeImage } from '../../platform/images.js';
import { cameToForeground, reconnected } from '../connection.js';
import { listen } from '../listen.js';
import { programOpened, selectSnapshot } from '../program/slice.js';
import { isProgramStored } from '../program/update.js';
import { changeSetting, selectSetting } from '../settings.js';
import { showToast } from '../toasts.js';
import { imageStored, selectOfflineStatus, statusChanged } from './slice.js';

async function storeImages(dispatch, getState) {
  const urls = Object.keys(selectSnapshot(getState()).imageSizes);
  let hasNew = false;
  for (const url of urls) {
    if (await hasImage(url)) continue;
    if (selectOfflineStatus(getState()) === 'ready') dispatch(statusChanged('saving'));
    await storeImage(url, await fetchImage(url));
    hasNew = true;
    dispatch(imageStored());
  }
  // Not otherwise: a browser tab that is a version behind would delete the maps that another tab has just stored.
  if (hasNew) await keepOnlyImages(urls);
  return true;
}

const completeCopy = () => async (dispatch, getState) => {
  const offerReload = () =>
    dispatch(showToast({ text: i18n.t('shell.newBuild'), action: { label: i18n.t('shell.reload'), run: reloadApp } }));
  const announced = selectSetting(getState(), 'readyAnnounced');
  const parts = await Promise.all(
    [cacheApp(offerReload), storeImages(dispatch, getState)].map((part) => part.catch(() => false)),
  );
  const ready = parts.every(Boolean) && dispatch(isProgramStored());
  dispatch(statusChanged(ready ? 'ready' : 'incomplete'));
  if (ready && !announced && !bundledEdition) {
    dispatch(showToast({ text: i18n.t('shell.offline.ready'), tone: 'success' }));
    dispatch(changeSetting('readyAnnounced', true));
  }
};

/** Keeps the app's files and the program's images on the device, and tries again whenever that may help. */
export const startOfflineCopy = () => (dispatch) => {
  let queue = dispatch(completeCopy());
  const again = () => (queue = queue.then(() => dispatch(completeCopy())));
  return dispatch(listen([programOpened, reconnected, cameToForeground], again));
};
