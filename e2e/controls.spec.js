import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { button, expect, test } from './support/test.js';

const NOTICE = {
  congressId: SAMPLE_CONGRESS_ID,
  senderType: 'organizer',
  senderName: '',
  authorUserId: 'staff',
  title: 'Welcome',
  body: 'Doors open at eight.',
  status: 'published',
  publishedAt: '2027-01-01T00:00:00.000Z',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

test('Space and Enter each work a checkbox once', async ({ page, sample }) => {
  await page.goto(`${sample.url}/sessions`);
  await page.getByRole('group', { name: 'Room' }).getByRole('button').click();
  const room = page.getByRole('dialog').getByRole('checkbox').first();
  await room.press('Space');
  await expect(room).toBeChecked();
  await room.press('Enter');
  await expect(room).not.toBeChecked();
  await button(page, 'Close').press('Space');
  await expect(room).toBeHidden();
});

test('Escape closes a sheet as soon as it is there, and the focus goes back', async ({ page, sample }) => {
  await page.goto(`${sample.url}/sessions/KL1`);
  await button(page, 'Favorite').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'In favorites')).toBeFocused();
});

test('the largest unread badge stays inside its tab at 320 px and 200% text', async ({ page, context, sample }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const notices = Array.from({ length: 100 }, (_, index) => ({ ...NOTICE, id: `n${index}` }));
  await page.route(`${sample.url}/notices*`, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), notices } }),
  );
  await page.goto(sample.url);
  const tab = page.getByRole('tab', { name: 'More' });
  const [badge, label] = [await tab.getByText('99+').boundingBox(), await tab.getByText('More').boundingBox()];
  expect(badge.x + badge.width).toBeLessThanOrEqual(320);
  expect(badge.y + badge.height).toBeLessThanOrEqual(label.y);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a toast with no action lets taps through, and leaves by itself', async ({ page, sample }) => {
    await page.goto(sample.url);
    const toast = page.getByText('Ready offline');
    const reachesTimeline = await toast.evaluate((text) => {
      const { x, y } = text.getBoundingClientRect();
      return Boolean(document.elementFromPoint(x + 10, y + 10).closest('[data-testid="timeline"]'));
    });
    expect(reachesTimeline).toBe(true);
    await expect(toast).toBeHidden();
  });
});
