import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { button, expect, expectAccessible, openTab, test, waitUntilReadyOffline } from './support/test.js';

const HOSTILE = '<img src=x onerror=alert(1)> javascript:alert(1)';
const link = (page, name) => page.getByRole('link', { name, exact: true });

/** Publishes a small congress with a logo, on twelve floors of which the last has twenty halls. */
async function publishCongress(server) {
  const halls = Array.from({ length: 20 }, (_, n) => ({
    nameJa: `Hall ${n + 1}`,
    floor: '12階',
    x: `${n * 4}%`,
    y: 0,
    w: 0.04,
    h: 0.1,
  }));
  const dir = await writeCsvWorkbook(join(server.dataDir, 'workbook'), {
    congress: [{ id: 'own', nameJa: '第33回学術集会', shortNameJa: 'JACR33', color: '#FFE000', logo: 'logo.png' }],
    sessions: [
      {
        id: 's1',
        titleJa: '特別講演',
        date: '2027-07-17',
        start: '9:00',
        end: '10:00',
        room: 'Hall 1',
        category: '講演',
      },
    ],
    floors: Array.from({ length: 12 }, (_, n) => ({
      label: `${n + 1}階`,
      labelEn: `Level ${n + 1}`,
      image: 'logo.png',
    })),
    rooms: halls,
    exhibitors: [
      {
        nameJa: 'Heart Medical',
        booth: 'A-1',
        room: 'Hall 20',
        descriptionJa: `${HOSTILE}\n電話03-1234-5678、（https://example.org/a）。`,
      },
    ],
  });
  await copyFile(new URL('../mobile/public/icon-192.png', import.meta.url), join(dir, 'logo.png'));
  await server.publish(dir);
}

test('the chosen theme wins over the system, and lasts', async ({ page, sample }) => {
  const expectScheme = (scheme) => expect(page.locator('html')).toHaveCSS('color-scheme', scheme);
  await page.goto(`${sample.url}/more/settings`);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectScheme('dark');
  await page.reload();
  await expectScheme('dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 22, 27)');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Automatic' }).click();
  await expectScheme('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectScheme('dark');
});

test.describe('with the app stored', () => {
  test.use({ serviceWorkers: 'allow' });

  test("a publish changes its name, icon and color, and an exhibitor's hall shows offline @slow", async ({
    page,
    context,
    startServer,
  }) => {
    const server = await startServer();
    const manifest = () => page.evaluate(async () => (await fetch('/manifest.webmanifest')).json());
    await page.goto(`${server.url}/more`);
    await waitUntilReadyOffline(page);
    const before = await manifest();

    await publishCongress(server);
    await page.reload();
    await expect(page).toHaveTitle('More | JACR33');
    const after = await manifest();
    expect(after).toMatchObject({ short_name: 'JACR33', theme_color: '#FFE000' });
    const { search } = new URL(after.icons[0].src, server.url);
    expect(after.icons[0].src).not.toBe(before.icons[0].src);
    await expect(page.locator('link[rel="apple-touch-icon"]')).toHaveAttribute(
      'href',
      `/apple-touch-icon.png${search}`,
    );
    await expect(page.getByTestId('logo').locator('img')).toHaveAttribute('src', /^blob:/);

    await server.kill('SIGTERM');
    await context.setOffline(true);
    await page.goto(server.url);
    await expect(page).toHaveTitle('JACR33');
    await expect(page.getByTestId('logo').locator('img')).toHaveJSProperty('naturalWidth', 192);
    expect(await manifest()).toEqual(after);

    await openTab(page, 'More');
    await page.getByText('Exhibitors').click();
    await page.getByTestId('exhibitor').click();
    await expect(page.getByText(HOSTILE)).toBeVisible();
    await expect(page.getByRole('link')).toHaveCount(2);
    await expect(link(page, '03-1234-5678')).toHaveAttribute('href', 'tel:0312345678');
    await expect(link(page, 'https://example.org/a')).toHaveAttribute('href', 'https://example.org/a');
    await expectAccessible(page);

    await button(page, 'Show Hall 20 on the floor map').click();
    const pill = (name) => page.getByRole('radio', { name, exact: true });
    for (const name of ['Level 12', 'Hall 20']) await expect(pill(name)).toBeInViewport({ ratio: 0.9 });
    await pill('Level 11').click();
    await expect(page.getByTestId('selected-hotspot')).toHaveCount(0);
    await pill('Level 12').click();
    await expect(page.getByTestId('selected-hotspot')).toBeInViewport();
    await expectAccessible(page);
  });
});
