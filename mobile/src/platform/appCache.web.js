import { loadAllScripts } from './scripts.web.js';

/** Adds the text fonts after the first paint, which shows in the system's font and waits for nothing. */
export function loadFonts() {
  const link = document.querySelector('link[rel="fonts"]');
  if (link) link.rel = 'stylesheet';
}

/**
 * Has the service worker store every script, font and icon. Resolves to whether the app now opens offline, which it
 * cannot without HTTPS. When a newer build arrives, each open tab first loads the rest of its own, so that it goes on
 * working; the new one then takes over the cache, and `onNewBuild` is called.
 */
export async function cacheApp(onNewBuild) {
  const workers = navigator.serviceWorker;
  if (!workers || __DEV__) return false;
  let hadBuild = Boolean(workers.controller);
  workers.oncontrollerchange = () => {
    if (hadBuild) onNewBuild();
    hadBuild = true;
  };

  // Registering again would wait for an install that another tab began, and leave no time to load this tab's scripts.
  const registration = (await workers.getRegistration()) ?? (await workers.register('/sw.js'));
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
  if (registration.active) return true;
  return new Promise((resolve) => {
    arriving.addEventListener('statechange', () => {
      if (arriving.state === 'activated' || arriving.state === 'redundant') resolve(arriving.state === 'activated');
    });
  });
}

export const reloadApp = () => location.reload();
