import { at } from '@congress/core/testing/snapshots.js';
import { callsTo, edition, openApp, openUnlocked, pass, setUpWorld, world } from './abstracts/testing/world.js';
import { cameToForeground, wentToBackground } from './connection.js';
import { selectUnreadCount } from './notices/selectors.js';

setUpWorld();

const MINUTE = 60_000;

async function checksIn(ms) {
  const before = callsTo('/program/version');
  await pass(ms);
  return callsTo('/program/version') - before;
}

describe('on a congress day', () => {
  beforeEach(() => jest.setSystemTime(new Date(at('09:30'))));

  test('an open app has a version, its abstracts and a notice within 25 seconds', async () => {
    const app = await openUnlocked();
    world.server.publish(...edition(2));
    world.server.grantRole('staff@example.org', { role: 'staff' });
    const headers = { authorization: `Bearer ${world.server.issueToken('staff@example.org')}` };
    await world.server.handle({ method: 'POST', url: '/notices', headers, body: { title: 'Moved', body: 'Room 3' } });
    await pass(25_000);
    expect([app.version(), app.abstract(), app.select(selectUnreadCount)]).toEqual([2, 'secret 2', 1]);
  });

  test('it asks every 15 to 25 seconds, at uneven times, and not at all in the background', async () => {
    const app = await openApp();
    const seconds = [];
    for (let second = 1; second <= 600; second += 1) if (await checksIn(1000)) seconds.push(second);
    const gaps = seconds.slice(1).map((second, i) => second - seconds[i]);
    expect(gaps.filter((gap) => gap < 15 || gap > 25)).toEqual([]);
    expect(new Set(gaps).size).toBeGreaterThan(2);

    app.dispatch(wentToBackground());
    expect(await checksIn(10 * MINUTE)).toBe(0);
    app.dispatch(cameToForeground());
    expect(await checksIn(MINUTE)).toBeGreaterThanOrEqual(2);
  });

  test.each([
    ['slow', () => world.server.setDelay(5000)],
    ['failing', () => world.server.refuse()],
  ])('it backs off from a %s server, and takes up its pace again', async (_, strain) => {
    await openApp();
    strain();
    await pass(2 * MINUTE);
    expect(await checksIn(10 * MINUTE)).toBeLessThanOrEqual(10);
    world.server.setDelay(0);
    world.server.stopRefusing();
    await pass(2 * MINUTE);
    expect(await checksIn(10 * MINUTE)).toBeGreaterThanOrEqual(24);
  });
});

test('on other days it asks about every 100 seconds, but notices as soon that the signal is back', async () => {
  jest.setSystemTime(new Date(at('09:30', '2027-07-10')));
  const app = await openApp();
  const count = await checksIn(20 * MINUTE);
  expect([count >= 9, count <= 16]).toEqual([true, true]);

  world.server.setOffline();
  await pass(10 * MINUTE);
  world.server.setOffline(false);
  world.server.publish(...edition(2));
  await pass(25_000);
  expect(app.version()).toBe(2);
});
