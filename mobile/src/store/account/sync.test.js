// Two browser tabs over one storage. Neither hears of the other's writes, as when a tab is asleep.
import { createStandIn } from '@congress/core/testing/standIn/index.js';
import { device } from '../../../tests/support/device.js';
import { connectTo } from '../../../tests/support/network.js';
import { saveNote } from '../folder/notes.js';
import { openStore, snapshotWith } from '../folder/testing/folderStore.js';
import { sendCode, signIn, signOut } from './session.js';
import { startSyncing, syncNow } from './sync.js';

const note = (text) => ({
  id: '7b1f6c1e-52a4-4c57-9d0e-3a8f2b6c9d10',
  targetType: 'none',
  targetId: null,
  text,
  baseText: '',
});

let server;

beforeEach(() => connectTo((server = createStandIn({ snapshot: snapshotWith() }))));

async function syncAs(tab, email) {
  await tab.dispatch(sendCode(email));
  await tab.dispatch(signIn(email, server.mailedCode(email)));
  await tab.dispatch(startSyncing());
  expect(await tab.dispatch(syncNow())).toBeNull();
}

async function notesOf(email) {
  const headers = { authorization: `Bearer ${server.issueToken(email)}` };
  const { body } = await server.handle({ method: 'POST', url: '/sync', body: {}, headers });
  return body.changes.notes.map(({ text }) => text);
}

test("a tab that slept through a change of account sends none of the earlier account's notes", async () => {
  const asleep = await openStore();
  await syncAs(asleep, 'hana@example.org');
  await asleep.dispatch(saveNote(note('private')));

  const awake = await openStore();
  await awake.dispatch(signOut({ erase: true }));
  await syncAs(awake, 'ken@example.org');

  expect(await asleep.dispatch(syncNow())).toBeNull();
  expect(await notesOf('ken@example.org')).toEqual([]);
});

test('a reply that arrives after another tab has signed out and erased puts nothing back', async () => {
  const waiting = await openStore();
  await syncAs(waiting, 'hana@example.org');
  await waiting.dispatch(saveNote(note('private')));
  const other = await openStore();
  connectTo({
    async handle(request) {
      const reply = await server.handle(request);
      if (request.url === '/sync') await other.dispatch(signOut({ erase: true }));
      return reply;
    },
  });

  await waiting.dispatch(syncNow());
  expect(await notesOf('hana@example.org')).toEqual(['private']);
  expect([...device().values.values()].join()).not.toContain('private');
});
