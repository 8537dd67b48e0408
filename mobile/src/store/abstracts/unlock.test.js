import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { bundle, disk } from './testing/disk.js';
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
} from './testing/world.js';
import { reconnected } from '../connection.js';
import { selectToast } from '../toasts.js';
import { closeUnlockSheet } from './sheet.js';
import { selectDownloadProblem, selectIsUnlocked } from './slice.js';
import { selectTriesLeft, selectWaitSeconds } from './wait.js';

setUpWorld();

const SAMPLE = { congress: { id: SAMPLE_CONGRESS_ID, nameJa: '', nameEn: '' } };

test('full-width letters and spaces unlock, and the password is kept nowhere', async () => {
  const app = await openApp();
  await app.type('　Ｐｏｃｋｅｔ－２０２７ ');
  expect(app.abstract()).toBe('secret 1');
  expect(app.sheet()).toEqual({ open: false, stage: 'typing', problem: null });
  expect(disk.dump() + app.select(JSON.stringify)).not.toMatch(/Pocket|Ｐｏｃｋｅｔ/);
});

test('a blank password and a second tap send nothing', async () => {
  const app = await openApp();
  await app.type(' 　');
  expect(app.sheet().problem).toBe('empty');
  await Promise.all([app.type('wrong'), app.type('wrong')]);
  expect(callsTo('/unlock')).toBe(1);
});

describe.each(FAULTS)('%s', (_, problem, fault) => {
  test('at the password is no failure, and leaves the app locked', async () => {
    const app = await openApp();
    world.faults['/unlock'] = fault;
    await app.type(PASSWORD, 15_000);
    expect(app.sheet()).toEqual({ open: true, stage: 'typing', problem });
    expect([app.select(selectTriesLeft), app.select(selectIsUnlocked)]).toEqual([5, false]);
  });

  test('at the download is reported, and the download starts again without the password', async () => {
    const app = await openApp();
    world.faults['/program/abstracts'] = fault;
    await app.type(PASSWORD, fault.length === 2 ? 15_000 : 0);
    expect([app.select(selectDownloadProblem), app.abstract(), app.select(selectToast)]).toEqual([
      problem,
      undefined,
      null,
    ]);
    world.faults = {};
    await pass(3000);
    expect([app.abstract(), app.sheet().open, callsTo('/unlock')]).toEqual(['secret 1', false, 1]);
  });
});

test('a kill between any two writes leaves the app locked and clean, or unlocked and whole', async () => {
  const outcomes = new Set();
  for (let writes = 0; !outcomes.has('finished'); writes += 1) {
    disk.reset();
    const app = await restart({ offline: false });
    disk.writesLeft = writes;
    await app.type(PASSWORD);
    if (!disk.killed) outcomes.add('finished');
    const next = await restart({ offline: false });
    outcomes.add(next.select(selectIsUnlocked) ? next.abstract() : `locked, ${/secret/.test(disk.dump())}`);
  }
  expect([...outcomes].sort()).toEqual(['finished', 'locked, false', 'secret 1']);
});

test('with no room for the token it says so', async () => {
  const app = await openApp();
  disk.full = /unlock$/;
  await app.type(PASSWORD);
  expect([app.sheet().problem, app.select(selectIsUnlocked)]).toEqual(['storage', false]);
});

test('with no room for the abstracts it shows them, says so, and stores them once there is room', async () => {
  const app = await openApp();
  disk.full = /^document/;
  await app.type(PASSWORD);
  expect([app.abstract(), app.select(selectDownloadProblem), app.select(selectToast)]).toEqual([
    'secret 1',
    'storage',
    null,
  ]);
  disk.full = null;
  await app.run(reconnected());
  expect(callsTo('/program/abstracts')).toBe(1);
  expect((await restart()).abstract()).toBe('secret 1');
});

test('damaged stored abstracts are downloaded again', async () => {
  await openUnlocked();
  disk.entries.set('document/abstracts', '"{\\"congressId"');
  expect((await restart({ offline: false })).abstract()).toBe('secret 1');
});

test('a busy server is asked again, with no failure counted, until the sheet is closed', async () => {
  const app = await openApp();
  const busy = { path: '/unlock', status: 429, code: 'busy', headers: { 'retry-after': '2' } };
  world.server.refuse(busy);
  await app.type(PASSWORD, 1999);
  expect([app.sheet().stage, callsTo('/unlock')]).toEqual(['busy', 1]);
  await app.run(closeUnlockSheet(), 10_000);
  expect([app.sheet().stage, callsTo('/unlock'), app.select(selectTriesLeft)]).toEqual(['typing', 1, 5]);

  world.server.stopRefusing();
  world.server.refuse({ ...busy, times: 6 });
  await app.type(PASSWORD, 18_000);
  expect(app.abstract()).toBe('secret 1');
});

test.each([
  ['wrong', {}, 'Incorrect password'],
  [PASSWORD, { '/unlock': () => ({ status: 502, headers: {}, data: '' }) }, 'The server had a problem.'],
  [PASSWORD, { '/program/abstracts': () => Promise.reject(new Error('cut')) }, 'The download was interrupted.'],
  [PASSWORD, {}, 'Abstracts unlocked'],
])('a sheet closed during the check of %s still tells the result', async (password, faults, text) => {
  const app = await openApp();
  world.faults = faults;
  const typing = app.type(password);
  app.dispatch(closeUnlockSheet());
  await typing;
  expect(app.select(selectToast).text).toContain(text);
});

describe('the wait', () => {
  async function failFiveTimes() {
    const app = await openApp();
    for (let tries = 0; tries < 5; tries += 1) await app.type('wrong');
    return app;
  }

  test.each([
    [20, 40],
    [480, 0],
  ])('runs on while the app is closed: after %d seconds, %d are left', async (away, left) => {
    await failFiveTimes();
    jest.setSystemTime(Date.now() + away * 1000);
    expect((await restart()).select(selectWaitSeconds)).toBe(left);
  });

  test('runs on while the phone sleeps', async () => {
    const app = await failFiveTimes();
    jest.setSystemTime(Date.now() + 480_000);
    await pass(1000);
    await app.type(PASSWORD);
    expect(app.abstract()).toBe('secret 1');
  });

  test.each([0, -3_600_000])('survives a restart with the clock moved by %d ms', async (jump) => {
    let app = await openApp();
    for (let tries = 0; tries < 3; tries += 1) await app.type('wrong');
    app = await restart({ offline: false });
    for (let tries = 0; tries < 2; tries += 1) await app.type('wrong');
    expect(app.select(selectWaitSeconds)).toBe(60);
    await pass(10_000);
    jest.setSystemTime(Date.now() + jump);
    await pass(10_000);
    app = await restart({ offline: false });
    expect(app.select(selectWaitSeconds)).toBe(40);
    await app.type(PASSWORD, 39_000);
    expect([app.select(selectWaitSeconds), callsTo('/unlock')]).toEqual([1, 5]);

    jest.setSystemTime(Date.now() - jump); // The stand-in shares this clock.
    await pass(1000);
    await app.type(PASSWORD);
    expect(app.abstract()).toBe('secret 1');
  });

  test("takes the server's word for a block", async () => {
    const app = await openApp();
    world.server.refuse({ path: '/unlock', status: 429, code: 'blocked', headers: { 'retry-after': '42' } });
    await app.type(PASSWORD);
    expect(app.select(selectWaitSeconds)).toBe(42);
  });
});

test("an app that still shows the sample takes the real congress's program with its abstracts", async () => {
  [bundle.snapshot] = edition(9, SAMPLE);
  const app = await restart();
  world.server.setOffline(false);
  await app.type(PASSWORD);
  expect([app.version(), app.abstract()]).toEqual([1, 'secret 1']);
});

test("the sample's password opens nothing in a real congress's app", async () => {
  world.server.publish(...edition(9, SAMPLE));
  const app = await openUnlocked();
  expect([app.sheet().problem, app.select(selectIsUnlocked), app.version()]).toEqual(['otherCongress', false, 1]);
});
