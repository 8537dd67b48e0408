import { loadAllScripts, mapScript } from './scripts.web.js';
import { fontFiles, lacksJapaneseFont, loadFonts } from './textFonts.web.js';

/**
 * Has the service worker store what the app needs to open, going on from what an earlier try stored. Resolves to
 * 'stored', 'interrupted', or 'impossible', as without HTTPS. When a newer build arrives, each open tab first loads the
 * rest of its own, so that it goes on working; the new one then takes over the cache, and `onNewBuild` is called.
 */
export async function cacheApp(onNewBuild) {
  const workers = navigator.serviceWorker;
  if (!workers || __DEV__) return 'impossible';
  let hadBuild = Boolean(workers.controller);
  workers.oncontrollerchange = () => {
    if (hadBuild) onNewBuild();
    hadBuild = true;
  };

  // Registering again would wait for an install that another tab began, and leave no time to load this tab's scripts.
  const registration = (await workers.getRegistration()) ?? (await workers.register('/sw.js'));
  if (!registration) return 'impossible';
  const adopt = async (worker) => {
    if (workers.controller) await loadAllScripts();
    const takeOver = () => worker.state === 'installed' && worker.postMessage({ type: 'SKIP_WAITING' });
    worker.addEventListener('statechange', takeOver);
    takeOver();
  };
  const arriving = registration.installing ?? registration.waiting;
  if (arriving) adopt(arriving);
  else registration.update().catch(() => {}); // Offline, the stored build serves.
  registration.onupdatefound = () => adopt(registration.installing);

  navigator.storage?.persist?.();
  if (registration.active) return 'stored';
  return new Promise((resolve) => {
    arriving.addEventListener('statechange', () => {
      if (arriving.state === 'activated') resolve('stored');
      if (arriving.state === 'redundant') resolve('interrupted');
    });
  });
}

/** On a first visit the fonts would hold up the offline copy, so they wait for it unless nothing reads without them. */
export function loadFontsAtLaunch() {
  if (navigator.serviceWorker?.controller || lacksJapaneseFont()) loadFonts();
}

/** What the app works without, once the rest is stored or cannot be. The service worker keeps what passes through it. */
export async function cacheExtras({ hasMaps }) {
  loadFonts();
  if (!navigator.serviceWorker?.controller) return;
  const urls = [hasMaps && mapScript(), ...(lacksJapaneseFont() ? await fontFiles() : [])];
  for (const url of urls.filter(Boolean)) {
    if (!(await caches.match(url))) await (await fetch(url, { priority: 'low' })).blob();
  }
}

export const reloadApp = () => location.reload();
