import { createNote } from '@congress/core/folder/edits.js';
import { recordKey } from '@congress/core/folder/records.js';
import { createStandIn } from '@congress/core/testing/standIn/index.js';
import { createDevice, device, switchToDevice } from '../../../tests/support/device.js';
import { connectTo } from '../../../tests/support/network.js';
import { writeValue } from '../../platform/keyValue.js';
import { writeSecret } from '../../platform/secrets.js';
import { selectFolder } from '../folder/folderSlice.js';
import { saveNote } from '../folder/notes.js';
import { openNote } from '../folder/openNote.js';
import { openStore, snapshotWith } from '../folder/testing/folderStore.js';
import { rememberSearch, selectRecentSearches } from '../search/recent.js';
import { acceptOffer, enterSession, refreshOffer } from './joining.js';
import { deleteAccount, finishLeaving, revokeRetiredTokens, signOut } from './leaving.js';
import { loadSession } from './session.js';
import { selectFolderOwner, selectOffer, selectSession, selectToken } from './slice.js';
import { syncNow } from './sync.js';
import { noteDraft, signInAs, textsOnServer, textsShown } from './testing.js';

const [HANA, KEN] = ['hana@example.org', 'ken@example.org'];

let server;
beforeEach(() => connectTo((server = createStandIn({ snapshot: snapshotWith() }))));

const write = (store, text) => store.dispatch(saveNote(noteDraft(text, text)));
const onDisk = () => [...device().values.values()].join();

/** Hana's note 'sent' is in her account, and 'unsent' is not. */
async function openAsHana() {
  const store = await openStore();
  await signInAs(store, server, HANA);
  await write(store, 'sent');
  await store.dispatch(syncNow());
  await write(store, 'unsent');
  return store;
}

test('an offline sign-out takes the folder and searches away, keeps what is unsent, and ends the token later', async () => {
  const store = await openAsHana();
  const headers = { authorization: `Bearer ${selectToken(store.getState())}` };
  store.dispatch(rememberSearch('a private word'));
  server.setOffline();
  await store.dispatch(signOut());
  expect([await textsShown(store), selectRecentSearches(store.getState())]).toEqual([[], []]);
  expect(onDisk()).not.toMatch(/"sent"|private word/);

  server.setOffline(false);
  await (await openStore()).dispatch(revokeRetiredTokens());
  expect((await server.handle({ method: 'GET', url: '/account', headers })).status).toBe(401);
  expect(device().secrets.size).toBe(0);

  await signInAs(store, server, KEN);
  expect([await textsShown(store), selectOffer(store.getState())]).toEqual([[], null]);
  await signInAs(store, server, HANA);
  expect(await textsOnServer(server, HANA)).toEqual(['sent', 'unsent']);
});

test('a sign-out that is cut short at any write loses nothing, and is finished at the next launch', async () => {
  for (let writes = 0, isCut = true; isCut; writes++) {
    connectTo((server = createStandIn({ snapshot: snapshotWith() })));
    switchToDevice(createDevice());
    const killed = await openAsHana();
    let left = writes;
    device().beforeWrite = () => {
      if (left-- <= 0) throw new Error('killed');
    };
    await killed.dispatch(signOut({ keepCopy: true })).catch(() => {});
    isCut = left < 0;
    device().beforeWrite = () => {};

    const store = await openStore();
    await store.dispatch(finishLeaving());
    expect(await textsShown(store)).toEqual(['sent', 'unsent']);
    await signInAs(store, server, HANA);
    await store.dispatch(acceptOffer(HANA));
    expect(await textsShown(store)).toEqual(['sent', 'unsent']);
  }
});

test('text being typed, or not stored for lack of room, stays with the account that signs out', async () => {
  const store = await openAsHana();
  const editor = openNote(store, noteDraft('typing'), () => {});
  editor.type('typing');
  device().beforeWrite = jest.fn().mockImplementationOnce(() => {
    throw new Error('full');
  });
  await write(store, 'no-room');
  await store.dispatch(signOut());
  await editor.flush();
  expect([await textsShown(store), selectFolder(store.getState()).drafts]).toEqual([[], {}]);
  await signInAs(store, server, HANA);
  expect(await textsOnServer(server, HANA)).toEqual(['no-room', 'sent', 'typing', 'unsent']);
});

test("a deleted account leaves its folder as nobody's", async () => {
  const store = await openAsHana();
  await store.dispatch(deleteAccount());
  expect([await textsShown(store), selectFolderOwner(store.getState())]).toEqual([['sent', 'unsent'], null]);
});

test('a sync that is cut short between two pages does not count as the last sync', async () => {
  const store = await openAsHana();
  const { lastSyncAt } = selectSession(store.getState());
  let calls = 0;
  connectTo({
    async handle(request) {
      const reply = await server.handle(request);
      return calls++ === 0 ? { ...reply, body: { ...reply.body, more: true } } : Promise.reject(new Error('offline'));
    },
  });
  const now = jest.spyOn(Date, 'now').mockReturnValue(lastSyncAt + 60_000);
  expect(await store.dispatch(syncNow())).toBe('common.offline');
  now.mockRestore();
  expect(selectSession(store.getState()).lastSyncAt).toBe(lastSyncAt);
});

describe('two browser tabs that do not hear of each other', () => {
  test("one that slept through a change of account sends none of the earlier account's notes", async () => {
    const asleep = await openAsHana();
    const awake = await openStore();
    await signInAs(awake, server, KEN);
    await write(asleep, 'late');
    expect(await asleep.dispatch(syncNow())).toBeNull();
    expect([await textsShown(asleep), await textsOnServer(server, KEN)]).toEqual([[], []]);
    await signInAs(awake, server, HANA);
    expect(await textsShown(awake)).toEqual(['late', 'sent', 'unsent']);
  });

  test('a reply that arrives after the other has signed out puts nothing back', async () => {
    const waiting = await openAsHana();
    const other = await openStore();
    connectTo({
      async handle(request) {
        const reply = await server.handle(request);
        if (request.url === '/sync') await other.dispatch(signOut());
        return reply;
      },
    });
    await waiting.dispatch(syncNow());
    expect([await textsShown(waiting), await textsShown(await openStore())]).toEqual([[], []]);
  });
});

describe('the one folder of release 1.2.1', () => {
  const hana = { id: 'h', email: HANA, role: 'attendee', booth: '' };
  const ken = { ...hana, id: 'k', email: KEN };

  async function openOld(fields) {
    const note = createNote({ text: 'old' });
    await writeValue(recordKey(snapshotWith().congress.id, 'notes', note.id), note);
    const session = { account: null, syncing: false, cursors: {}, lastSyncAt: null, owner: null, expired: null };
    await writeValue('account/session', { ...session, ...fields });
    if (fields.token) await writeSecret('sign-in', server.issueToken(fields.account.email));
    const store = await openStore();
    await store.dispatch(loadSession());
    return store;
  }

  test.each([
    ['signed in', { account: hana, token: true, syncing: true, owner: HANA }],
    ['restored without its token', { account: hana, syncing: true, owner: HANA }],
    ['expired', { owner: HANA, expired: HANA }],
  ])("%s, stays the account's", async (_, session) => {
    const store = await openOld(session);
    expect(await textsShown(store)).toEqual(['old']);
    await signInAs(store, server, KEN);
    expect([await textsShown(store), selectOffer(store.getState())]).toEqual([[], null]);
    await signInAs(store, server, HANA);
    expect(await textsOnServer(server, HANA)).toEqual(['old']);
  });

  test.each([
    ['never synced', {}],
    ['kept at a sign-out', { owner: HANA }],
    ["under another account's expired session", { owner: HANA, expired: KEN }],
  ])("%s, is nobody's", async (_, session) => {
    const store = await openOld(session);
    expect(await textsShown(store)).toEqual(['old']);
    await signInAs(store, server, HANA);
    expect([await textsOnServer(server, HANA), selectOffer(store.getState()).notes]).toEqual([[], 1]);
  });

  test('beside a sign-in that did not sync, is offered to that account and returns at sign-out', async () => {
    const store = await openOld({ account: ken, token: true, owner: HANA });
    await store.dispatch(refreshOffer());
    await store.dispatch(syncNow());
    expect([await textsOnServer(server, KEN), selectOffer(store.getState()).notes]).toEqual([[], 1]);
    await store.dispatch(signOut());
    expect(await textsShown(store)).toEqual(['old']);
  });
});

test('a code from the staff desk opens no folder, not even that of its own account', async () => {
  const store = await openAsHana();
  const account = { ...selectSession(store.getState()).account, deskOnly: true };
  await store.dispatch(enterSession({ token: server.issueToken(HANA), account }));
  server.requests.length = 0;
  await store.dispatch(syncNow());
  expect(selectSession(store.getState())).toMatchObject({ account, owner: null });
  expect([await textsShown(store), server.requests.filter(({ path }) => path === '/sync')]).toEqual([[], []]);

  // Whoever renews it by mail stays signed in throughout, and so at the desk's page.
  const emails = new Set();
  store.subscribe(() => emails.add(selectSession(store.getState()).account?.email));
  await signInAs(store, server, HANA);
  expect([[...emails], await textsShown(store)]).toEqual([[HANA], ['sent', 'unsent']]);
});

test('signing in again keeps the folder in view, and ends the earlier token', async () => {
  const store = await openAsHana();
  const headers = { authorization: `Bearer ${selectToken(store.getState())}` };
  const owners = new Set();
  store.subscribe(() => owners.add(selectFolderOwner(store.getState())));
  await signInAs(store, server, HANA);
  await store.dispatch(revokeRetiredTokens());
  expect([[...owners], await textsShown(store)]).toEqual([[HANA], ['sent', 'unsent']]);
  expect((await server.handle({ method: 'GET', url: '/account', headers })).status).toBe(401);
});
