import { startMailServer } from '../backend/tests/support/mailServer.js';
import { buildSheets } from '../backend/tests/support/programs.js';
import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { button, expect, expectAccessible, openTab, test } from './support/test.js';

let smtp;
test.beforeAll(async () => void (smtp = await startMailServer()));
test.afterAll(() => smtp.stop());

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function signIn(page, server, entry, email) {
  await page.goto(`${server.url}/more/settings`);
  await button(page, entry).click();
  await field(page, 'Email address').fill(email);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').waitFor();
  await expectAccessible(page);
  await field(page, '6-digit code').fill(smtp.codeFor(email));
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

async function syncAndOpenNotes(page, server) {
  await page.goto(`${server.url}/more/settings`);
  const synced = page.waitForResponse('**/sync');
  await button(page, 'Sync now').click();
  await synced;
  await expect(button(page, 'Sync now')).toBeEnabled();
  await button(page, 'Back').click();
  await openTab(page, 'My Folder');
  await shown(page, 'Notes').click();
}

test('acceptance check 10: a note and its deletion reach the other device', async ({
  page: a,
  browser,
  startServer,
}) => {
  const server = await startServer({ env: { SMTP_URL: smtp.url } });
  const b = await (await browser.newContext()).newPage();
  for (const page of [a, b]) await signIn(page, server, 'Sign in to sync', 'hana@example.org');
  await expectAccessible(a);
  const pushed = (page, text) => page.waitForResponse((reply) => reply.request().postData()?.includes(text));

  await syncAndOpenNotes(a, server);
  await button(a, 'New note').click();
  await Promise.all([pushed(a, '心不全'), field(a, 'Note text').fill('心不全 <b>dose</b>')]);
  await syncAndOpenNotes(b, server);
  await shown(b, '心不全 <b>dose</b>').click();
  await button(b, 'Delete note').click();
  await Promise.all([pushed(b, '"deleted":true'), button(b, 'Delete').click()]);
  await syncAndOpenNotes(a, server);
  await expect(shown(a, 'No notes yet')).toBeVisible();
  await b.context().close();
});

test("acceptance check 12: an exhibitor's notice shows with its badge and dot, until it is withdrawn", async ({
  page,
  browser,
  startServer,
}) => {
  const server = await startServer({ env: { SMTP_URL: smtp.url } });
  const [booth, title] = ['<i>"Acme"</i>', '<b>Treadmill</b> demo'];
  await server.congress(['account', 'add', 'booth@example.org', '--role', 'exhibitor', '--booth', booth]);
  await server.congress(['account', 'add', 'staff@example.org', '--role', 'staff']);
  const code = (await server.congress(['account', 'code', 'staff@example.org'])).stdout;
  const { token } = (await server.call('POST', '/auth/otp/verify', { body: { email: 'staff@example.org', code } }))
    .body;
  await server.call('POST', '/notices', { token, body: { title: 'Welcome', body: 'Doors open at eight.' } });

  await signIn(page, server, 'Staff and exhibitor sign-in', 'booth@example.org');
  await shown(page, 'Write a notice').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Body').fill('At noon\n"Hall B"');
  await expectAccessible(page);
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/notices\/mine/);
  await page.goto(`${server.url}/more/notices`);
  await expect(shown(page, 'Welcome')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(1);

  const attendee = await (await browser.newContext()).newPage();
  await attendee.goto(`${server.url}/more/notices`);
  const card = attendee.getByRole('button').filter({ hasText: title });
  await expect(card).toContainText(`Exhibitor${booth}`);
  await expect(card.getByLabel('Unread')).toBeVisible();
  await card.click();
  await expect(card.getByLabel('Unread')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Withdraw').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).last().click();
  await expect(shown(page, title)).toHaveCount(0);
  await button(attendee, 'Refresh').click();
  await expect(card).toHaveCount(0);
  await attendee.context().close();
});

test('a mail failure is shown and can be retried, and a deleted account is gone', async ({ page, startServer }) => {
  const server = await startServer({ env: { SMTP_URL: smtp.url } });
  await page.goto(`${server.url}/more/settings`);
  await button(page, 'Sign in to sync').click();
  await field(page, 'Email address').fill('ken@example.org');
  smtp.refusing = true;
  await button(page, 'Send code').click();
  await expect(page.getByText('Mail cannot be sent just now.')).toBeVisible();
  smtp.refusing = false;
  await button(page, 'Send code').click();
  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(smtp.codeFor('ken@example.org'));
  const verified = page.waitForResponse('**/auth/otp/verify');
  await button(page, 'Sign in').click();
  const { token } = await (await verified).json();

  await button(page, 'Delete my account').click();
  await button(page.getByRole('dialog'), 'Delete my account').click();
  await expect(button(page, 'Sign in to sync')).toBeVisible();
  expect((await server.call('GET', '/account', { token })).status).toBe(401);
});

test('staff edit a notice, and are asked before text is discarded @slow', async ({ page, startServer }) => {
  const workbook = test.info().outputPath('first');
  await writeCsvWorkbook(workbook, buildSheets());
  const server = await startServer({ workbook, env: { SMTP_URL: smtp.url } });
  await server.congress(['account', 'add', 'staff@example.org', '--role', 'staff']);
  await signIn(page, server, 'Staff and exhibitor sign-in', 'staff@example.org');

  await shown(page, 'Write a notice').click();
  await field(page, 'Title').fill('Lunch');
  await field(page, 'Body').fill('In Hall A');
  await button(page, 'Back').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await button(page, 'Publish').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Body')).toHaveValue('In Hall A');
  await field(page, 'Body').fill('In Hall B');
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/notices\/mine/);
  await button(page, 'Edit').click();
  await field(page, 'Body').fill('Never mind');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'In Hall B')).toBeVisible();
  expect((await server.call('GET', '/notices')).body.notices).toMatchObject([{ title: 'Lunch', body: 'In Hall B' }]);
});
