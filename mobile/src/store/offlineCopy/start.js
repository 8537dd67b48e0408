import { fetchImage } from '../../api/program.js';
import { i18n } from '../../locales/i18n.js';
import { cacheApp, cacheExtras, reloadApp } from '../../platform/appCache.js';
import { bundledEdition } from '../../platform/bundledProgram.js';
import { hasImage, keepOnlyImages, storeImage } from '../../platform/images.js';
import { cameToForeground, reconnected } from '../connection.js';
import { listen } from '../listen.js';
import { programOpened, selectSnapshot } from '../program/slice.js';
import { isProgramStored } from '../program/update.js';
import { changeSetting, selectSetting } from '../settings.js';
import { showToast } from '../toasts.js';
import { foundImpossible, imageStored, selectOfflineStatus, statusChanged } from './slice.js';

/** A signal that comes back often raises no event. */
const RETRY_MS = 10_000;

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

/** Resolves to whether it is worth trying again soon. */
const completeCopy = () => async (dispatch, getState) => {
  const offerReload = () =>
    dispatch(showToast({ text: i18n.t('shell.newBuild'), action: { label: i18n.t('shell.reload'), run: reloadApp } }));
  const announced = selectSetting(getState(), 'readyAnnounced');
  const [app, hasImages] = await Promise.all([
    cacheApp(offerReload).catch(() => 'interrupted'),
    storeImages(dispatch, getState).catch(() => false),
  ]);
  const ready = app === 'stored' && hasImages && dispatch(isProgramStored());
  if (app === 'impossible') dispatch(foundImpossible());
  dispatch(statusChanged(ready ? 'ready' : 'incomplete'));
  if (ready && !announced && !bundledEdition) {
    dispatch(showToast({ text: i18n.t('shell.offline.ready'), tone: 'success' }));
    dispatch(changeSetting('readyAnnounced', true));
  }
  if (app === 'interrupted') return true;
  cacheExtras({ hasMaps: selectSnapshot(getState()).floorMaps.length > 0 }).catch(() => {}); // Until the next try.
  return !hasImages && !announced && !bundledEdition;
};

/** Keeps the app's files and the program's images on the device, and tries again whenever that may help. */
export const startOfflineCopy = () => (dispatch) => {
  let timer;
  let isStopped = false;
  let queue = Promise.resolve();
  function save() {
    queue = queue.then(async () => {
      clearTimeout(timer);
      if ((await dispatch(completeCopy())) && !isStopped) timer = setTimeout(save, RETRY_MS);
    });
  }
  save();
  const stopListening = dispatch(listen([programOpened, reconnected, cameToForeground], save));
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
};
