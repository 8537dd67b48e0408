import { jest } from '@jest/globals';
import { bookTurn, countEvent, readCounter, sweepCounters, uncountEvent } from '../app/services/counters.js';
import { DATABASE_KINDS } from './support/databases.js';
import { createTestApp } from './support/testApp.js';

describe.each(DATABASE_KINDS)('counters (%s)', (kind) => {
  let db, close, now;
  beforeEach(async () => {
    ({ db, close } = await createTestApp({ kind }));
    now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => now);
  });
  afterEach(() => {
    jest.restoreAllMocks();
    return close();
  });

  test('events at once each get their own number, and are forgotten after the window', async () => {
    const count = () => countEvent(db, 'a', { windowMs: 10_000 });
    const results = await Promise.all(Array.from({ length: 20 }, count));
    expect(new Set(results.map((result) => result.count)).size).toBe(20);
    await uncountEvent(db, 'a');
    now += 9000;
    expect(await readCounter(db, 'a')).toEqual({ count: 19, retryAfter: 1 });
    now += 1000;
    expect(await count()).toEqual({ count: 1, retryAfter: 10 });
  });

  test('a hold runs from the event that reaches it, and later ones do not extend it', async () => {
    const count = () => countEvent(db, 'a', { windowMs: 600_000, holdAt: 2, holdMs: 60_000 });
    await count();
    now += 100_000;
    expect(await count()).toEqual({ count: 2, retryAfter: 60 });
    now += 20_000;
    expect(await count()).toEqual({ count: 3, retryAfter: 40 });
  });

  test('turns are evenly spaced, up to the longest wait', async () => {
    const book = () => bookTurn(db, 'a', { everyMs: 50, maxWaitMs: 100 });
    expect([await book(), await book(), await book(), await book()]).toEqual([0, 50, 100, null]);
    now += 1000;
    expect([await book(), await book()]).toEqual([0, 50]);
  });

  test('a sweep removes only what has expired', async () => {
    await countEvent(db, 'short', { windowMs: 1000 });
    await countEvent(db, 'long', { windowMs: 5000 });
    now += 2000;
    await sweepCounters(db);
    expect(await db.selectFrom('counters').select('expiresAt').execute()).toEqual([{ expiresAt: now + 3000 }]);
  });
});
