import fc from 'fast-check';
import { createSyncWorld } from '../testing/syncWorld.js';
import { createNote, createTag, deleteRecord, editRecord, favoriteId, saveFavorite } from './edits.js';
import { byKind, tagNameKey } from './records.js';
import { adoptChanges, countQueued } from './syncDevice.js';

const DAY = 86_400_000;
const EDITS = ['write', 'rewrite', 'rewrite', 'rewrite', 'erase', 'star', 'unstar', 'tag', 'untag'];
const NETWORK = ['sync', 'sync', 'sync', 'offline', 'lostReply', 'typeInFlight', 'repeatRequest', 'repeatReply'];

const scenario = (actions) =>
  fc.record({
    skews: fc.array(fc.integer({ min: -DAY, max: DAY }), { minLength: 3, maxLength: 3 }),
    steps: fc.array(fc.record({ who: fc.nat(2), action: fc.constantFrom(...actions), pick: fc.nat(1000) }), {
      minLength: 20,
      maxLength: 120,
      size: 'max',
    }),
  });

/** Plays the steps, then lets every device sync. Each text typed is unique, so its fate can be followed. */
async function play({ skews, steps }) {
  const world = createSyncWorld();
  const devices = skews.map(world.addDevice);
  const typed = [];
  const givenUp = new Set();
  const requests = [];
  const replies = devices.map(() => []);
  const lastActs = devices.map(() => new Map());
  let backup = world.backup();

  for (const { who, action, pick } of steps) {
    const device = devices[who];
    const choose = (list) => list[pick % Math.min(list.length, 3)];
    const type = () => typed[typed.push(`text ${typed.length}`) - 1];
    const put = (kind, record) => {
      device.put(kind, record);
      lastActs[who].set(record.id, { kind, deleted: record.deleted });
    };
    const change = (kind, edit) => {
      const record = choose(device.live(kind));
      if (record) put(kind, edit(record));
      if (record && kind === 'notes') givenUp.add(record.text);
    };
    const send = async (request) => {
      requests.push(request);
      replies[who].push(await world.send(request));
      return replies[who].at(-1);
    };
    const fail = () => Promise.reject(new Error('offline'));
    const failing = (transport) => expect(device.sync(transport)).rejects.toThrow('offline');
    const rewrite = () => change('notes', (note) => editRecord(note, { text: type() }, device.clock()));
    const remove = (kind) => change(kind, (record) => deleteRecord(record, device.clock()));
    const target = { targetType: 'session', targetId: `S${pick % 3}` };

    await {
      write: () => put('notes', createNote({ text: type() }, device.clock())),
      rewrite,
      erase: () => remove('notes'),
      star: () =>
        put(
          'favorites',
          saveFavorite(device.folder.favorites[favoriteId('session', target.targetId)], target, device.clock()),
        ),
      unstar: () => remove('favorites'),
      tag: () =>
        put(
          'tags',
          createTag({ name: ['Must see', 'must see', '心不全'][pick % 3], color: '#215878' }, device.clock()),
        ),
      untag: () => remove('tags'),
      sync: () => device.sync(send),
      offline: () => failing(fail),
      lostReply: () => failing((request) => send(request).then(fail)),
      typeInFlight: () => device.sync((request) => send(request).finally(rewrite)),
      repeatRequest: () => requests.length > 0 && world.send(requests[pick % requests.length]),
      repeatReply: () =>
        replies[who].length > 0 &&
        device.update((folder) => adoptChanges(folder, replies[who][pick % replies[who].length].changes)),
      backup: () => (backup = world.backup()),
      restore: () => world.restore(backup),
    }[action]();
  }
  for (let round = 0; round < 3; round++) for (const device of devices) await device.sync();
  return { devices, typed, givenUp, lastActs };
}

const shared = (device) =>
  byKind((kind) =>
    Object.fromEntries(Object.entries(device.folder[kind]).map(([id, { history, ...record }]) => [id, record])),
  );

function expectEqualAndComplete({ devices, typed, givenUp }) {
  for (const device of devices) {
    expect(countQueued(device.folder)).toBe(0);
    expect(shared(device)).toEqual(shared(devices[0]));
  }
  expect(devices[0].texts()).toEqual(expect.arrayContaining(typed.filter((text) => !givenUp.has(text))));
  const names = devices[0].live('tags').map((tag) => tagNameKey(tag.name));
  expect(new Set(names).size).toBe(names.length);
}

const numRuns = Number(process.env.SIMULATION_RUNS ?? 200);

test('three devices with wrong clocks and a bad network end up equal, lose no text and revive nothing', () =>
  fc.assert(
    fc.asyncProperty(scenario([...EDITS, ...NETWORK]), async (steps) => {
      const outcome = await play(steps);
      expectEqualAndComplete(outcome);
      const { devices, lastActs, typed } = outcome;

      // A record lives only if some user's last act on it was to keep it, or it is a copy that nobody deleted.
      const acts = (id) => lastActs.flatMap((own) => own.get(id) ?? []);
      const revived = ['tags', 'favorites', 'notes']
        .flatMap(devices[0].live)
        .filter(({ id, copyOf }) => !copyOf && acts(id).every((act) => act.deleted));
      expect(revived).toEqual([]);
      expect(typed).toEqual(expect.arrayContaining(devices[0].texts()));
      expect(new Set(devices[0].texts()).size).toBe(devices[0].texts().length);
    }),
    { numRuns },
  ));

test('a device that is alone in editing ends with exactly its own folder, whatever the network and the others do', () =>
  fc.assert(
    fc.asyncProperty(scenario([...EDITS, ...NETWORK]), async ({ skews, steps }) => {
      const edits = (step) => EDITS.includes(step.action) || step.action === 'typeInFlight';
      const outcome = await play({ skews, steps: steps.map((step) => (edits(step) ? { ...step, who: 0 } : step)) });
      expectEqualAndComplete(outcome);
      expect(outcome.devices[2].texts()).toEqual(outcome.typed.filter((text) => !outcome.givenUp.has(text)).sort());
    }),
    { numRuns },
  ));

test('devices end up equal and lose no text when the server is restored from a backup', () =>
  fc.assert(
    fc.asyncProperty(
      // No reply outlives a restore.
      scenario([...EDITS, ...NETWORK.filter((action) => action !== 'repeatReply'), 'backup', 'restore']),
      async (steps) => expectEqualAndComplete(await play(steps)),
    ),
    { numRuns },
  ));
