import { openSegment, noteInput } from './support/folder.js';
import { button, expect, expectAccessible, openTab, test } from './support/test.js';

const [HANA, KEN] = ['hana@example.org', 'ken@example.org'];

test('two people share a browser, and neither’s notes reach the other’s account @slow', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  await server.congress(['account', 'add', KEN, '--role', 'staff']);
  const dialog = page.getByRole('dialog');
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const tokens = {};

  async function openSettings() {
    await openTab(page, 'More');
    await page.getByText('Settings', { exact: true }).filter({ visible: true }).click();
  }
  async function signIn(email, entry) {
    const { stdout } = await server.congress(['account', 'code', email]);
    await openSettings();
    await button(page, entry).click();
    await field('Email address').fill(email);
    await button(page, 'I have a code').click();
    await field('6-digit code').fill(/\d{6}/.exec(stdout)[0]);
    const verified = page.waitForResponse('**/auth/otp/verify');
    await button(page, 'Sign in').click();
    tokens[email] = (await (await verified).json()).token;
    await expect(page).toHaveURL(/settings/);
  }
  async function signOut(answer) {
    await openSettings();
    await button(page, 'Sign out').click();
    await expectAccessible(page);
    await dialog.getByRole('button', { name: answer }).click();
    await expect(button(page, 'Sign in to sync')).toBeVisible();
  }
  const back = () => button(page, 'Back').click();
  async function expectNotes(texts) {
    await back();
    await openTab(page, 'My Folder');
    await openSegment(page, 'Notes');
    await expect(page.getByTestId('note')).toHaveText(texts);
  }
  async function write(text) {
    await button(page, 'New note').click();
    await noteInput(page).fill(text);
    await page.getByText('Saved', { exact: true }).waitFor();
    await back();
  }
  const sync = (email) => server.call('POST', '/sync', { token: tokens[email], body: {} });
  const inAccount = (email) =>
    expect.poll(async () => (await sync(email)).body.changes.notes.map(({ text }) => text).sort());

  await page.goto(server.url);
  await signIn(HANA, 'Sign in to sync');
  await expectNotes([]);
  await write('Hana’s');
  await inAccount(HANA).toEqual(['Hana’s']);
  await signOut(/^Keep/);
  await expectNotes(['Hana’s']);

  // Anybody may delete from the kept copy.
  await page.getByTestId('note').click();
  await button(page, 'Delete note').click();
  await button(dialog, 'Delete').click();
  await write('A stranger’s');

  await signIn(KEN, 'Staff and exhibitor sign-in');
  await expect(dialog).toContainText(`Add this device’s folder to ${KEN}?Favorites: 0, notes: 1, tags: 0`);
  await expectAccessible(page);
  await button(dialog, 'Don’t add').click();
  await expectNotes([]);
  await write('Ken’s');
  await inAccount(KEN).toEqual(['Ken’s']);

  await page.context().setOffline(true);
  await write('Ken’s, unsent');
  await signOut(/^Remove/);
  await expectNotes(['A stranger’s']);
  await page.context().setOffline(false);
  await page.reload();
  await expect.poll(async () => (await sync(KEN)).status).toBe(401);

  await signIn(HANA, 'Sign in to sync');
  await button(dialog, 'Add to this account').click();
  await inAccount(HANA).toEqual(['A stranger’s', 'Hana’s']);
  await expectNotes(['A stranger’s', 'Hana’s']);

  await signOut(/^Remove/);
  await expectNotes([]);
  await signIn(KEN, 'Sign in to sync');
  await inAccount(KEN).toEqual(['Ken’s', 'Ken’s, unsent']);
});
