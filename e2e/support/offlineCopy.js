/** The path of every file that the service worker has stored. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return stores.flat().map(({ url }) => new URL(url).pathname);
  });

/**
 * A new service worker that finds the old one busy waits until the browser stops that for being idle. With a debugger
 * attached, as here, Chromium never does. This does it, for as long as `work` lasts.
 */
export async function whileWorkersIdle(page, work) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('ServiceWorker.enable');
  const isWaiting = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting));
  let wasWaiting = false;
  const timer = setInterval(async () => {
    if (wasWaiting) await devtools.send('ServiceWorker.stopAllWorkers');
    wasWaiting = !wasWaiting && (await isWaiting());
  }, 5000);
  await work().finally(() => clearInterval(timer));
}
