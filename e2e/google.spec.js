import { CLIENT_ID, test } from './googleService.js';
import { button, expect } from './support/test.js';

// Routes answer for Google. Should a request or an early connection slip past them, its host has no address.
test.use({
  launchOptions: async ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: [...launchOptions.args, '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    }),
});

/** Presses Connect and answers in the popup. Gives the query that the consent page was opened with. */
async function connect(page, answer) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Connect').click()]);
  const link = popup.getByRole('link', { name: answer });
  await link.waitFor();
  const query = Object.fromEntries(new URL(popup.url()).searchParams);
  await Promise.all([popup.waitForEvent('close'), link.evaluate((node) => void setTimeout(() => node.click()))]);
  return query;
}

const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('Google Calendar: consent, a failed add and its retry, renewed consent, and disconnecting', async ({
  page,
  sample,
  google,
}) => {
  await page.goto(`${sample.url}/more/settings`);
  await connect(page, 'Deny');
  expect(await storedText(page)).not.toContain('token-');
  expect(await connect(page, 'Allow')).toMatchObject({
    client_id: CLIENT_ID,
    redirect_uri: `${sample.url}/oauthredirect`,
    response_type: 'token',
    scope: 'https://www.googleapis.com/auth/calendar.events.owned',
  });
  await expect(button(page, 'Disconnect')).toBeVisible();

  await page.goto(`${sample.url}/sessions/SY1`);
  google.refuse(403, 'forbidden', 'POST');
  await button(page, 'Add to calendar').click();
  await button(page, 'Google Calendar').click();
  await expect(page.getByText('Google Calendar could not be updated').first()).toBeVisible();
  expect(google.liveEvents()).toEqual([]);

  await button(page, 'Retry').click();
  await expect(page.getByText('Added to your calendar').first()).toBeVisible();
  const { sessions } = (await sample.call('GET', '/program/snapshot')).body;
  const { titleEn, start } = sessions.find(({ id }) => id === 'SY1');
  const event = { summary: titleEn, start: { dateTime: start, timeZone: 'Asia/Tokyo' } };
  expect(google.liveEvents()).toMatchObject([event]);

  // A browser's token runs out after an hour.
  google.accessTokens.clear();
  await button(page, 'Add to calendar').click();
  await button(page, 'Google Calendar').click();
  await connect(page, 'Allow');
  await expect(page.getByText('Already in your calendar').first()).toBeVisible();
  expect(google.requests).toEqual(['GET 200', 'POST 403', 'GET 200', 'POST 200', 'GET 401', 'GET 200']);

  await page.goto(`${sample.url}/more/settings`);
  expect(await storedText(page)).toContain('token-');
  await button(page, 'Disconnect').click();
  await expect(button(page, 'Connect')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('token-');
  expect(google.liveEvents()).toMatchObject([event]);
});
