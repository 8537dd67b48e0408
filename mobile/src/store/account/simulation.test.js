// The sync simulation with people in it: the app's own store, two accounts, two shared devices and a bad network.
import { createStandIn } from '@congress/core/testing/standIn/index.js';
import fc from 'fast-check';
import { createDevice, switchToDevice } from '../../../tests/support/device.js';
import { connectTo } from '../../../tests/support/network.js';
import { selectFolder } from '../folder/folderSlice.js';
import { deleteNote, saveNote } from '../folder/notes.js';
import { openStore, snapshotWith } from '../folder/testing/folderStore.js';
import { acceptOffer } from './joining.js';
import { signOut } from './leaving.js';
import { loadSession } from './session.js';
import { selectFolderOwner, selectIsSyncing } from './slice.js';
import { syncNow } from './sync.js';
import { noteDraft, signInAs, textsOnServer, textsShown } from './testing.js';

const PEOPLE = ['hana@example.org', 'ken@example.org'];
const EDITS = ['write', 'write', 'rewrite', 'rewrite', 'erase'];
const NETWORK = ['sync', 'sync', 'lostReply', 'expire', 'restart'];
const SESSIONS = ['signIn', 'signIn', 'signIn', 'sayYes', 'sayYes', 'signOut', 'keepCopy', 'keepCopy'];

const step = fc.record({
  where: fc.nat(1),
  action: fc.constantFrom(...EDITS, ...NETWORK, ...SESSIONS),
  pick: fc.nat(99),
});

/** The stand-in, less its limit on codes. */
function createServer() {
  const server = createStandIn({ snapshot: snapshotWith() });
  const verify = (email) => {
    const account = { id: email, email, role: 'attendee', booth: '' };
    return { status: 200, body: { token: server.issueToken(email), account } };
  };
  const handle = async (request) =>
    request.url === '/auth/otp/verify' ? verify(JSON.parse(request.body).email) : server.handle(request);
  return { ...server, handle };
}

/**
 * The model is a set of texts for each folder: those that `must` be in it, and those that `may` be, because they were
 * typed there or came with a yes or a kept copy. Each text typed is unique.
 */
async function play(steps) {
  const server = createServer();
  connectTo(server);
  const devices = [];
  for (const name of ['phone', 'tablet']) {
    devices.push({ name, disk: switchToDevice(createDevice()), store: await openStore() });
  }
  const folders = new Map([...PEOPLE, 'phone', 'tablet'].map((name) => [name, { must: new Set(), may: new Set() }]));
  // Deleting a text in an account is final, also for copies of it that are offered to that account later.
  const givenUp = new Map([...folders.keys()].map((name) => [name, new Set()]));
  let typed = 0;

  for (const { where, action, pick } of steps) {
    const here = devices[where];
    const { store } = here;
    switchToDevice(here.disk);
    const shown = await textsShown(store);
    const owner = selectFolderOwner(store.getState()) ?? here.name;
    const [folder, nobodys] = [folders.get(owner), folders.get(here.name)];
    expect([...folder.may]).toEqual(expect.arrayContaining(shown));

    const notes = Object.values(selectFolder(store.getState()).notes).filter(({ deleted }) => !deleted);
    const note = notes[pick % notes.length];
    const giveUp = () => folder.must.delete(note.text) | givenUp.get(owner).add(note.text);
    async function type(id, baseText) {
      const text = `text ${typed++}`;
      [folder.must, folder.may].forEach((texts) => texts.add(text));
      await store.dispatch(saveNote(noteDraft(id, text, baseText)));
    }
    async function leave(keepCopy) {
      if (owner === here.name) return;
      if (keepCopy) shown.forEach((text) => [nobodys.must, nobodys.may].forEach((texts) => texts.add(text)));
      server.setOffline(pick % 2 === 0);
      await store.dispatch(signOut({ keepCopy }));
    }
    await {
      write: () => type(`n${typed}`),
      rewrite: () => note && (giveUp(), type(note.id, note.text)),
      erase: () => note && (giveUp(), store.dispatch(deleteNote(note.id))),
      sync: () => store.dispatch(syncNow()),
      lostReply() {
        connectTo({ handle: (request) => server.handle(request).then(() => Promise.reject(new Error('lost'))) });
        return store.dispatch(syncNow());
      },
      expire: () => server.endSessions(),
      restart: async () => (here.store = await openStore()).dispatch(loadSession()),
      signIn: () => signInAs(store, server, PEOPLE[pick % 2]),
      async sayYes() {
        if (!selectIsSyncing(store.getState())) return;
        if (!(await store.dispatch(acceptOffer(owner)).catch(() => false))) return;
        nobodys.may.forEach((text) => folder.may.add(text));
        nobodys.must.forEach((text) => givenUp.get(owner).has(text) || folder.must.add(text));
        [nobodys.must, nobodys.may].forEach((texts) => texts.clear());
        await store.dispatch(syncNow());
      },
      signOut: () => leave(false),
      keepCopy: () => leave(true),
    }[action]();
    // The devices share one process, so what a step started has to end before the next takes over the storage.
    await new Promise(setImmediate);
    server.setOffline(false);
    connectTo(server);
  }

  const found = new Map();
  for (const { name, disk, store } of devices) {
    switchToDevice(disk);
    for (const email of PEOPLE) await signInAs(store, server, email);
    await store.dispatch(signOut());
    found.set(name, await textsShown(store));
    await new Promise(setImmediate);
  }
  for (const email of PEOPLE) found.set(email, await textsOnServer(server, email));
  for (const [name, { must, may }] of folders) {
    expect(found.get(name)).toEqual(expect.arrayContaining([...must]));
    expect([...may]).toEqual(expect.arrayContaining(found.get(name)));
  }
}

test('two people on two shared devices lose no text, and none reaches another account without a yes', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 60, size: 'max' }), play), {
    numRuns: Number(process.env.SIMULATION_RUNS ?? 40),
  }));
