import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startLiveServer } from '../../backend/tests/support/liveServer.js';

export const test = base.extend({
  /** The build that servers serve, if not the web's own. */
  webDir: ['', { option: true, scope: 'worker' }],

  /** A real server with the sample congress, shared by a worker's tests: do not change what it holds. */
  sample: [
    async ({ webDir }, provide) => {
      const server = await startLiveServer({ env: { CONGRESS_WEB_DIR: webDir } });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Starts a server of the test's own, with startLiveServer's options. */
  startServer: async ({ webDir }, provide) => {
    const servers = [];
    await provide(async (options) => {
      servers.push(await startLiveServer({ ...options, env: { CONGRESS_WEB_DIR: webDir, ...options?.env } }));
      return servers.at(-1);
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  // Every test fails on an exception or a console error. A refused request is the browser's line, not the app's.
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** On a congress day the timeline's banner gives way to what is on. */
export const BEFORE_THE_SAMPLE = '2027-07-01T09:00:00+09:00';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Needs `serviceWorkers: 'allow'`, and a first visit. */
export const waitUntilReadyOffline = (page) =>
  expect(page.getByText(/^(Ready offline|オフラインで使えます)$/).first()).toBeVisible({ timeout: 60_000 });

// The legacy mode differs only for frames, which the app has none of, and spares opening a second page.
async function findBarriers(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** It looks again, since a toast that is fading in or out has too little contrast. */
export const expectAccessible = (page) => expect.poll(() => findBarriers(page)).toEqual([]);
