import { button, expect, test, waitUntilReadyOffline } from './support/test.js';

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

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a toast with no action lets taps through, and leaves by itself', async ({ page, sample }) => {
    await page.goto(sample.url);
    await waitUntilReadyOffline(page);
    const toast = page.getByText('Ready offline');
    const reachesTimeline = await toast.evaluate((text) => {
      const { x, y } = text.getBoundingClientRect();
      return Boolean(document.elementFromPoint(x + 10, y + 10).closest('[data-testid="timeline"]'));
    });
    expect(reachesTimeline).toBe(true);
    await expect(toast).toBeHidden();
  });
});
