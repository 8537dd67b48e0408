import { createStandIn } from '@congress/core/testing/standIn/index.js';
import { connectTo } from '../../../tests/support/network.js';
import { openStore, snapshotWith } from '../folder/testing/folderStore.js';
import { selectUnreadCount, selectVisibleNotices } from './selectors.js';
import { markRead, refreshNotices } from './thunks.js';

async function openTab() {
  const store = await openStore();
  await store.dispatch(refreshNotices());
  return store;
}

test('notices read in two browser tabs all stay read', async () => {
  const server = createStandIn({ snapshot: snapshotWith() });
  connectTo(server);
  server.grantRole('staff@example.org', { role: 'staff' });
  const headers = { authorization: `Bearer ${server.issueToken('staff@example.org')}` };
  for (const title of ['One', 'Two', 'Three']) {
    await server.handle({ method: 'POST', url: '/notices', headers, body: { title, body: 'Text' } });
  }

  const tabs = [await openTab(), await openTab()];
  await Promise.all(tabs.map((tab, n) => tab.dispatch(markRead(selectVisibleNotices(tab.getState())[n]))));
  expect(selectUnreadCount((await openTab()).getState())).toBe(1);
});
