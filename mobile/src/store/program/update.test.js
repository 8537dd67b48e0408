import { countEdits } from '@congress/core/program/diff.js';
import { editionOf } from '@congress/core/program/edition.js';
import { bundle, disk } from '../abstracts/testing/disk.js';
import {
  callsTo,
  edition,
  FAULTS,
  openApp,
  openUnlocked,
  pass,
  PASSWORD,
  restart,
  setUpWorld,
  world,
} from '../abstracts/testing/world.js';
import { selectAbstracts, selectDownloadProblem } from '../abstracts/slice.js';
import { replaceDocument } from '../../platform/documents.js';
import { lockAgain } from '../abstracts/unlock.js';
import { cameToForeground } from '../connection.js';
import { selectToast } from '../toasts.js';
import { loadUpdates } from './changes.js';
import { selectUpdates } from './changesSlice.js';
import { selectSnapshot } from './slice.js';
import { readStoredSnapshot, storeSnapshot } from './stored.js';
import { checkForUpdate, isProgramStored } from './update.js';

setUpWorld();

const shown = (app) => [app.version(), app.abstract()];

async function listedUpdates(app) {
  await app.run(loadUpdates());
  return app.select(selectUpdates).map(({ to, sessions }) => [to.version, sessions.added.map(({ id }) => id)]);
}

test('a quiet check brings the program, its abstracts and what changed, all kept across a restart', async () => {
  const app = await openUnlocked();
  for (const version of [2, 3]) {
    world.server.publish(...edition(version));
    await app.run(cameToForeground());
  }
  expect(app.select(selectToast)).toMatchObject({ text: 'The program was updated', action: { label: 'What changed' } });
  const next = await restart();
  expect(shown(next)).toEqual([3, 'secret 3']);
  expect(await listedUpdates(next)).toEqual([
    [3, ['new-in-3']],
    [2, ['new-in-2']],
  ]);
});

test('an unlocked device lists a corrected abstract with its update, and keeps none of the text there', async () => {
  const corrected = async (app) => {
    await app.run(loadUpdates());
    return app.select(selectUpdates).map(({ to, abstracts }) => [to.version, abstracts.corrected.map(({ id }) => id)]);
  };
  const app = await openUnlocked();
  world.server.publish(...edition(2));
  await app.run(cameToForeground());
  world.server.publish(edition(3)[0], edition(2)[1]);
  await app.run(cameToForeground());
  await app.run(lockAgain());
  expect(disk.dump()).not.toContain('secret');
  expect(await corrected(await restart())).toEqual([
    [3, []],
    [2, ['t1']],
  ]);
});

test('a list of changes that release 1.2.1 stored opens, and takes a new update', async () => {
  const none = { added: [], removed: [], withdrawn: [], moved: [] };
  const to = editionOf(edition(1)[0]);
  const moved = [{ type: 'session', id: 's1', start: '2027-07-17T09:00:00+09:00', newTime: true, newRoom: false }];
  await replaceDocument('changes', JSON.stringify([{ from: to, to, sessions: { ...none, moved }, talks: none }]));
  world.server.publish(...edition(2));
  const [, stored] = (await openApp()).select(selectUpdates);
  expect(stored).toMatchObject({
    sessions: { moved, edited: [] },
    rooms: { renamed: [] },
    abstracts: { corrected: [] },
  });
  expect(countEdits(stored.sessions)).toEqual({});
});

test('a program that an earlier release stored is downloaded again, once and without a word', async () => {
  const [snapshot, abstracts] = edition(2);
  world.server.publish({ ...snapshot, terms: [['CPX', '心肺運動負荷試験']] }, abstracts);
  await openApp();
  const { format, terms, ...stripped } = await readStoredSnapshot();
  await storeSnapshot(stripped);
  expect((await readStoredSnapshot()).terms).toEqual([]);

  const app = await restart({ offline: false });
  expect(app.select(selectSnapshot).terms).toEqual(terms);
  expect([app.select(selectToast), await listedUpdates(app)]).toEqual([null, [[2, ['new-in-2']]]]);
  const downloads = callsTo('/program/snapshot');
  expect(await (await restart({ offline: false })).run(checkForUpdate())).toBe('current');
  expect(callsTo('/program/snapshot')).toBe(downloads);
});

test('a device two versions behind downloads neither an unchanged session nor an unchanged abstract', async () => {
  const publish = (version, bodyJa) =>
    world.server.publish(edition(version)[0], [
      { talkId: 't0', bodyJa: 'unchanged', bodyEn: '' },
      { talkId: 't1', bodyJa, bodyEn: '' },
    ]);
  publish(2, 'first');
  await openUnlocked();
  publish(3, 'corrected');
  publish(4, 'corrected');
  const received = [];
  for (const path of ['/program/snapshot', '/program/abstracts']) {
    world.faults[path] = ({ data }) => void received.push(data);
  }
  const app = await restart({ offline: false });
  expect([...shown(app), received.length]).toEqual([4, 'corrected', 2]);
  expect(received.join()).not.toMatch(/unchanged|"s1"/);
  const next = await restart();
  expect([next.select(selectSnapshot), next.select(selectAbstracts).byTalk.size]).toEqual([edition(4)[0], 2]);
});

test('a patch that does not fit is followed by the whole', async () => {
  const app = await openUnlocked();
  world.server.publish(...edition(2));
  const spoil = (reply, { params }) => {
    const patch = { fields: {}, lists: { sessions: [{ from: 0, count: 9 }], abstracts: [{ from: 0, count: 9 }] } };
    return params ? { ...reply, data: JSON.stringify({ ...params, patch }) } : reply;
  };
  world.faults = { '/program/snapshot': spoil, '/program/abstracts': spoil };
  expect([await app.run(checkForUpdate()), ...shown(app)]).toEqual(['updated', 2, 'secret 2']);
});

test('checks at the same time share one download', async () => {
  const app = await openApp();
  world.server.publish(...edition(2));
  const checks = Promise.all([1, 2, 3].map(() => app.dispatch(checkForUpdate())));
  await pass();
  expect(await checks).toEqual(['updated', 'updated', 'updated']);
  expect([callsTo('/program/snapshot'), await app.run(checkForUpdate())]).toEqual([1, 'current']);
});

describe.each(FAULTS)('%s', (_, problem, fault) => {
  test.each(['/program/version', '/program/snapshot'])('at %s keeps the old program, and is reported', async (path) => {
    const app = await openUnlocked();
    world.server.publish(...edition(2));
    world.faults[path] = fault;
    expect(await app.run(checkForUpdate(), 15_000)).toBe(problem);
    expect(shown(app)).toEqual([1, 'secret 1']);
    expect(shown(await restart())).toEqual([1, 'secret 1']);
  });

  test('at the abstracts keeps the earlier ones, and only they are tried again', async () => {
    const app = await openUnlocked();
    world.server.publish(...edition(2));
    world.faults['/program/abstracts'] = fault;
    expect(await app.run(checkForUpdate(), fault.length === 2 ? 15_000 : 0)).toBe('updated');
    expect([...shown(app), app.select(selectDownloadProblem)]).toEqual([2, 'secret 1', problem]);
    world.faults = {};
    await pass(3000);
    expect([...shown(app), callsTo('/program/snapshot')]).toEqual([2, 'secret 2', 1]);
  });
});

test.each([
  ['with a dangling id', { ...edition(2)[0], categories: [] }],
  ['older than the version just named', edition(1)[0]],
])('a snapshot %s is refused', async (_, snapshot) => {
  const app = await openApp();
  world.server.publish(...edition(2));
  world.faults['/program/snapshot'] = (reply) => ({ ...reply, data: JSON.stringify(snapshot) });
  expect([await app.run(checkForUpdate()), app.version()]).toEqual(['invalid', 1]);
});

test('full storage keeps the old program', async () => {
  const app = await openApp();
  world.server.publish(...edition(2));
  disk.full = /./;
  expect([await app.run(checkForUpdate()), app.version()]).toEqual(['storage', 1]);
});

test("a browser's first visit shows a program that it has no room for, and stores it later", async () => {
  bundle.snapshot = null;
  disk.full = /./;
  const app = await openApp();
  await app.run(checkForUpdate()); // Launch does so through import(), which Jest cannot run.
  expect([app.version(), app.select(selectToast), app.dispatch(isProgramStored())]).toEqual([1, null, false]);
  disk.full = null;
  await app.run(checkForUpdate());
  expect((await restart()).version()).toBe(1);
});

test('a kill between any two writes leaves a whole program, and the next launch completes the update', async () => {
  await openUnlocked();
  const before = [...disk.entries];
  world.server.publish(...edition(2));
  const seen = new Set();
  for (let writes = 0, killed = true; killed; writes += 1) {
    disk.entries = new Map(before);
    const app = await restart();
    world.server.setOffline(false);
    disk.writesLeft = writes;
    await app.run(checkForUpdate());
    ({ killed } = disk);
    const next = await restart();
    expect(next.select(selectSnapshot)).toEqual(edition(next.version())[0]);
    seen.add(shown(next).join());
    expect(shown(await restart({ offline: false }))).toEqual([2, 'secret 2']);
  }
  expect([...seen]).toEqual(['1,secret 1', '2,secret 1', '2,secret 2']);
});

test('after a revoke the program updates, the abstracts stay, and the password refreshes them', async () => {
  const app = await openUnlocked();
  world.server.revokeTokens();
  world.server.publish(...edition(2));
  await app.run(checkForUpdate(), 600_000);
  expect([...shown(app), app.select(selectDownloadProblem)]).toEqual([2, 'secret 1', 'revoked']);
  expect(callsTo('/program/abstracts')).toBe(2);
  await app.type(PASSWORD);
  expect([...shown(app), app.select(selectDownloadProblem)]).toEqual([2, 'secret 2', null]);
});

test('a new app build with version 3 shows it offline, over a stored version 2', async () => {
  world.server.publish(...edition(2));
  await openUnlocked();
  [bundle.snapshot] = edition(3);
  expect(shown(await restart())).toEqual([3, 'secret 2']);

  // The server is behind the build, and has no better abstracts to send.
  const app = await restart({ offline: false });
  expect([...shown(app), app.select(selectDownloadProblem), callsTo('/program/abstracts')]).toEqual([
    3,
    'secret 2',
    null,
    1,
  ]);
});

test('a stored version 2 outlasts an older bundle', async () => {
  world.server.publish(...edition(2));
  await openApp();
  expect((await restart()).version()).toBe(2);
});
