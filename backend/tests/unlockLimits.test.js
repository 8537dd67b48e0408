import { jest } from '@jest/globals';
import { bookTurn, countEvent } from '../app/services/counters.js';
import { writeTransaction } from '../database/transactions.js';
import { DATABASE_KINDS } from './support/databases.js';
import { buildProgram, PASSWORD, range, tally, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const VENUE = '192.0.2.1';

describe.each(DATABASE_KINDS)('unlock limits (%s)', (kind) => {
  let api;
  async function start(env) {
    api = await createTestApp({ kind, env });
    await api.publish(...buildProgram());
    await api.setPassword(PASSWORD);
    await tryPassword(api, PASSWORD);
  }
  afterEach(() => {
    jest.restoreAllMocks();
    return api.close();
  });

  const atVenue = (password, install) => tryPassword(api, password, { install, address: VENUE });
  const crowd = (size, password) => Promise.all(range(size).map((i) => atVenue(password, `install-${i}`)));
  // With the clock held, no minute ends and no turn comes free while a test runs.
  const holdClock = () => jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const inOneWrite = (times, write) =>
    writeTransaction(api.db, (trx) => Promise.all(range(times).map(() => write(trx))));

  test('200 people on one address each mistype once, and then all unlock', async () => {
    await start();
    expect(tally(await crowd(200, 'wrong'))).toEqual({ wrong_password: 200 });
    expect(tally(await crowd(200, PASSWORD))).toEqual({ ok: 200 });
  });

  test('a client that rotates install ids is paced, while others on its address still unlock', async () => {
    await start();
    const now = holdClock();
    // 300 are checked at once, and five seconds' worth, at 20 a second, wait their turn.
    const replies = await crowd(450, 'wrong');
    expect(tally(replies)).toEqual({ wrong_password: 300 + 101, busy: 49 });
    expect(replies.find((reply) => reply.status === 429).headers['retry-after']).toBe('1');
    expect((await tryPassword(api, PASSWORD, { address: '192.0.2.2' })).status).toBe(200);
    now.mockReturnValue(Date.now() + 5000);
    expect((await atVenue(PASSWORD, 'neighbour')).status).toBe(200);
  });

  test('a neighbour unlocks at the first try while twenty guessers keep at it', async () => {
    await start();
    await inOneWrite(300, (trx) => countEvent(trx, `unlock address ${VENUE}`, { windowMs: 60_000 }));
    let guesses = 0;
    let guessing = true;
    const guessers = range(20).map(async () => {
      while (guessing) await atVenue('wrong', `guess-${guesses++}`);
    });
    const reply = await atVenue(PASSWORD, 'neighbour').finally(() => (guessing = false));
    await Promise.all(guessers);
    expect(reply.status).toBe(200);
  });

  test('a busy reply counts no failure against the install', async () => {
    await start();
    const now = holdClock();
    for (let i = 0; i < 4; i++) await atVenue('wrong', 'patient');
    await inOneWrite(300, (trx) => countEvent(trx, `unlock address ${VENUE}`, { windowMs: 60_000 }));
    await bookTurn(api.db, `unlock address ${VENUE} pace`, { everyMs: 6000, maxWaitMs: 0 });
    expect(tally([await atVenue(PASSWORD, 'patient')])).toEqual({ busy: 1 });
    now.mockReturnValue(Date.now() + 6000);
    expect(tally([await atVenue(PASSWORD, 'patient')])).toEqual({ ok: 1 });
  });

  test('right passwords sent at once without an install id are never blocked', async () => {
    await start();
    await api.setPassword('a new password');
    expect(tally(await Promise.all(range(20).map(() => atVenue('a new password', null))))).toEqual({ ok: 20 });
  });

  test('a crowd with the right password is never paced', async () => {
    await start();
    expect(tally(await crowd(500, PASSWORD))).toEqual({ ok: 500 });
  });

  test('a 1 MB password is refused unread, and counts no failure', async () => {
    await start();
    expect(await tryPassword(api, 'x'.repeat(2 ** 20))).toMatchObject({
      status: 413,
      body: { error: { code: 'too_large' } },
    });
    expect(await api.db.selectFrom('counters').selectAll().where('count', '>', 0).execute()).toEqual([]);
  });

  test.each([
    ['are ignored by default', '', (i) => `198.51.100.${i}`, 1],
    ['count behind a proxy', '1', (i) => `198.51.100.${i}`, 0],
    ['count only as far as the proxy wrote them', 'true', (i) => `198.51.100.${i}, 192.0.2.9`, 1],
    ['count by network on IPv6', '127.0.0.1', (i) => `2001:db8::${i}:1`, 1],
  ])('forwarded addresses %s', async (_title, TRUST_PROXY, forwarded, blocked) => {
    await start({ TRUST_PROXY });
    const guess = (i) => tryPassword(api, 'wrong', { install: null, headers: { 'x-forwarded-for': forwarded(i) } });
    expect(tally(await Promise.all(range(6).map(guess))).blocked ?? 0).toBe(blocked);
  });
});
