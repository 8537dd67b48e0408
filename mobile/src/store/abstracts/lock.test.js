import { at, buildSession } from '@congress/core/testing/snapshots.js';
import { disk } from './testing/disk.js';
import { edition, openApp, openUnlocked, pass, PASSWORD, restart, setUpWorld, world } from './testing/world.js';
import { cameToForeground } from '../connection.js';
import { checkForUpdate } from '../program/update.js';
import { selectIsUnlocked } from './slice.js';
import { lockAgain } from './unlock.js';

setUpWorld();

const NEXT_YEAR = { congress: { id: 'next-year', nameJa: '', nameEn: '' } };

function expectLocked(app) {
  expect([app.select(selectIsUnlocked), app.abstract()]).toEqual([false, undefined]);
  // Both the abstract and the token's key.
  expect(disk.dump()).not.toContain('secret');
}

test('Lock again erases the abstracts and the token, and the password opens them again', async () => {
  const app = await openUnlocked();
  expect(disk.dump()).toContain('secret 1');
  await app.run(lockAgain());
  expectLocked(app);
  await app.type(PASSWORD);
  expect(app.abstract()).toBe('secret 1');
});

test('Lock again during the download drops what then arrives', async () => {
  const app = await openApp();
  world.faults['/program/abstracts'] = (reply) => new Promise((resolve) => setTimeout(resolve, 5000, reply));
  await app.type(PASSWORD, 1000);
  expect(app.sheet().stage).toBe('downloading');
  await app.run(lockAgain(), 60_000);
  expectLocked(app);
  expect(app.sheet().stage).toBe('typing');
});

test('Lock again while the abstracts are being written erases them afterwards', async () => {
  const app = await openApp();
  disk.gate = new Promise((resolve) => setTimeout(resolve, 5000));
  await app.type(PASSWORD);
  expect(app.abstract()).toBe('secret 1');
  await app.run(lockAgain());
  expect(app.abstract()).toBeUndefined();
  await pass(5000);
  expectLocked(app);
});

test.each([1, 2, 3])('a kill after %d of its writes is made up for at the next launch', async (writes) => {
  const app = await openUnlocked();
  disk.writesLeft = writes;
  await app.run(lockAgain());
  expect(disk.killed).toBe(true);
  expectLocked(await restart());
});

test('a tab that slept through Lock again locks when it is shown', async () => {
  const first = await openUnlocked();
  const second = await openApp();
  await first.run(lockAgain());
  expect(second.abstract()).toBe('secret 1');
  await second.run(cameToForeground());
  expectLocked(second);
});

test("another congress's program ends the unlock", async () => {
  const app = await openUnlocked();
  world.server.publish(...edition(2, NEXT_YEAR));
  await app.run(checkForUpdate());
  expect(app.version()).toBe(2);
  expectLocked(app);
});

test("a tab that is behind leaves the next congress's unlock alone", async () => {
  const behind = await openUnlocked();
  world.server.publish(...edition(2, NEXT_YEAR));
  await openUnlocked();
  world.server.setOffline();
  await behind.run(cameToForeground());
  expect((await restart()).abstract()).toBe('secret 2');
});

test.each([
  ['a month', '2027-08-17', 'secret 1'],
  ['a year', '2028-07-15', undefined],
])('abstracts that cannot be refreshed, under a program moved by %s', async (_, day, abstract) => {
  const app = await openUnlocked();
  const sessions = [buildSession('s1', { start: at('09:00', day), end: at('10:00', day) })];
  world.server.publish(...edition(2, { days: [day], sessions }));
  world.server.revokeTokens();
  await app.run(checkForUpdate());
  expect([app.version(), app.abstract(), (await restart()).abstract()]).toEqual([2, abstract, abstract]);
});
