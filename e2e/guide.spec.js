import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeSampleWorkbook } from '../backend/database/seeders/sample/index.js';
import { button, expect, expectAccessible, test, waitUntilReadyOffline } from './support/test.js';
import { openFully, settled } from './support/waiting.js';

const frameOf = (page) => page.getByRole('img', { name: /^Map of/ });
const mapBox = (page) => page.getByTestId('map').boundingBox();
const pictureHeight = (locator) => locator.locator('img').evaluate((image) => image.naturalHeight);

/** Until the code that moves it has come, a map is a still picture. */
async function boxAtRest(page) {
  await expect(button(page, 'Zoom in')).toBeEnabled();
  return settled(page, () => mapBox(page));
}

async function openMap(page, server) {
  await openFully(page, `${server.url}/more/map`);
  await expect.poll(() => pictureHeight(frameOf(page))).toBe(2000);
  const whole = await boxAtRest(page);
  const expectZoom = (zoom) => expect.poll(async () => (await mapBox(page)).width / whole.width).toBeCloseTo(zoom, 1);
  return { whole, expectZoom, center: { x: whole.x + whole.width / 2, y: whole.y + whole.height / 2 } };
}

test("the guide's contents lead to a page, whose picture zooms", async ({ page, sample }) => {
  await page.goto(`${sample.url}/more/guide`);
  await expect(page.getByText('This congress is fictional', { exact: true })).toBeVisible();
  await button(page, 'Getting to the venue').click();
  const heading = page.getByRole('heading', { name: 'Getting to the venue' });
  await expect(heading).toBeInViewport();
  await expect(page).toHaveURL(/\?id=/);
  await page.reload();
  await expect(heading).toBeInViewport();
  await expect(page.getByAltText('Picture: Getting to the venue')).toHaveJSProperty('naturalWidth', 2000);
  await expectAccessible(page);

  await button(page, 'Enlarge the picture: Getting to the venue').click();
  const { width } = await boxAtRest(page);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await mapBox(page)).width / width).toBeCloseTo(1.5, 1);
  await page.goBack();
  await button(page, 'Go to the contents').click();
  await expect(page.getByRole('navigation', { name: 'Contents' })).toBeInViewport();
});

test("a session's room link opens the map with that room highlighted and in view", async ({ page, sample }) => {
  await page.goto(`${sample.url}/sessions/HS1`);
  await page.getByLabel('Show Hands-on Room on the floor map').click();
  await expect(frameOf(page)).toHaveAccessibleName('Map of 2F, with Hands-on Room highlighted');
  await expect(page.getByTestId('selected-hotspot')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Room 4' }).click();
  await page.goBack();
  await expect(page).toHaveURL(/sessions\/HS1$/);
});

test('the map shows its room even when the code that moves it cannot be loaded', async ({ page, sample }) => {
  await page.route('**/ZoomableMap-*.js', (route) => route.abort());
  const refused = page.waitForEvent('requestfailed');
  await page.goto(`${sample.url}/sessions/HS1`);
  await page.getByLabel('Show Hands-on Room on the floor map').click();
  await refused;
  await expect.poll(() => pictureHeight(frameOf(page))).toBe(2000);
  await expect(page.getByTestId('selected-hotspot')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Zoom in')).toBeDisabled();
});

test('a tap on a room selects it and leads to its sessions', async ({ page, sample }) => {
  const { whole } = await openMap(page, sample);
  await page.mouse.click(whole.x + whole.width * 0.6, whole.y + whole.height * 0.25);
  await button(page, 'Sessions in Room 2').click();
  await expect(page.getByTestId('session-PD1')).toBeVisible();
});

test('the map zooms by buttons, keys and wheel, and a drag moves it without selecting', async ({ page, sample }) => {
  const { expectZoom, center } = await openMap(page, sample);
  await button(page, 'Zoom in').click();
  await expectZoom(1.5);
  await frameOf(page).press('+');
  await expectZoom(2.25);

  const before = await boxAtRest(page);
  await page.mouse.move(center.x, center.y - 100);
  await page.mouse.down();
  await page.mouse.move(center.x + 120, center.y - 100, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await mapBox(page)).x - before.x).toBeGreaterThan(80);
  await expect(page.getByTestId('selected-hotspot')).toHaveCount(0);

  await button(page, 'Show the whole map').click();
  await expectZoom(1);
  await page.mouse.move(center.x, center.y);
  await page.mouse.wheel(0, -280);
  await expectZoom(2);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the map zooms by pinch, around the point between the fingers', async ({ page, sample }) => {
    const { whole, center, expectZoom } = await openMap(page, sample);
    const input = await page.context().newCDPSession(page);
    // Zoomed in first, since a map that is smaller than its frame stays centered.
    for (let times = 0; times < 2; times += 1) await button(page, 'Zoom in').click();
    await expectZoom(2.25);
    const point = { x: center.x + 30, y: center.y - 40 };
    const placeOnMap = ({ x, y, width, height }) => [(point.x - x) / width, (point.y - y) / height];
    const before = placeOnMap(await boxAtRest(page));
    const fingers = (gap) => [-gap, gap].map((dx, id) => ({ id, x: point.x + dx, y: point.y }));
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(60) });
    for (let gap = 64; gap <= 140; gap += 4) {
      await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
    }
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(async () => (await mapBox(page)).width / whole.width).toBeGreaterThan(3.5);
    expect(placeOnMap(await settled(page, () => mapBox(page)))).toEqual(
      before.map((share) => expect.closeTo(share, 1.7)),
    );
  });
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a map that came in an update shows without ever having been opened @slow', async ({
    page,
    context,
    startServer,
  }) => {
    const server = await startServer();
    await page.goto(`${server.url}/more`);
    await waitUntilReadyOffline(page);

    const workbook = await mkdtemp(join(tmpdir(), 'guide-'));
    await writeSampleWorkbook(workbook, { congressId: 'updated' });
    // Any picture that the device does not hold yet will do as the new map.
    await copyFile(new URL('../mobile/public/icon-512.png', import.meta.url), join(workbook, 'floor-1.png'));
    await server.publish(workbook);
    await rm(workbook, { recursive: true });
    const known = new Set((await server.call('GET', '/program/snapshot')).body.floorMaps.map((map) => map.imageUrl));
    const fetched = page.waitForResponse((reply) => known.has(new URL(reply.url()).pathname));
    await page.reload();
    await fetched;
    await waitUntilReadyOffline(page);

    await server.kill('SIGTERM');
    await context.setOffline(true);
    await page.goto(`${server.url}/more/map`);
    await expect.poll(() => pictureHeight(frameOf(page))).toBe(512);
    await page.goto(`${server.url}/more/guide?kind=access`);
    await expect(page.getByAltText('Picture: Getting to the venue')).toHaveJSProperty('naturalWidth', 2000);
  });
});
