import { noteInput, openSegment } from './support/folder.js';
import { button, expect, expectAccessible, test } from './support/test.js';

const expectSaved = (page) => expect(page.getByText('Saved', { exact: true })).toBeVisible();

test.beforeEach(async ({ page, sample }) => {
  await page.goto(`${sample.url}/folder`);
  await openSegment(page, 'Notes');
  await button(page, 'New note').click();
});

test('a note survives a reload straight after typing, and deleting it asks first', async ({ page }) => {
  await noteInput(page).fill('Bring the poster tube');
  await page.reload();
  await expect(noteInput(page)).toHaveValue('Bring the poster tube');
  await expectAccessible(page);

  await button(page, 'Delete note').click();
  await button(page, 'Cancel').click();
  await expect(noteInput(page)).toHaveValue('Bring the poster tube');
  await button(page, 'Delete note').click();
  await button(page, 'Delete').click();
  await expect(noteInput(page)).toBeHidden();
  await page.goto(new URL('/folder', page.url()).href);
  await openSegment(page, 'Notes');
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('composing Japanese while the note saves leaves the text intact', async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  await noteInput(page).focus();
  for (const text of ['し', 'しん', 'しんぞう', '心臓']) {
    await devtools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    await expectSaved(page);
  }
  await devtools.send('Input.insertText', { text: '心臓' });
  await page.keyboard.insertText('リハ');
  await expect(noteInput(page)).toHaveValue('心臓リハ');
  await page.reload();
  await expect(noteInput(page)).toHaveValue('心臓リハ');
});

test('a note of 5,001 characters gets a message, and keeps all of them', async ({ page }) => {
  const text = `${'心'.repeat(5000)}臓`;
  await noteInput(page).fill(text);
  await expect(page.getByRole('alert')).toContainText('up to 5,000 characters');
  await page.reload();
  await expect(noteInput(page)).toHaveValue(text);
  await noteInput(page).fill(text.slice(1));
  await expect(page.getByRole('alert')).toBeHidden();
});

test("two tabs show each other's work and overwrite none of it", async ({ page, context, sample }) => {
  await noteInput(page).fill('One');
  await expectSaved(page);
  const other = await context.newPage();
  await other.goto(page.url());
  await noteInput(other).fill('One, two');
  await expect(noteInput(page)).toHaveValue('One, two');

  await other.goto(`${sample.url}/sessions/SY1`);
  await button(other, 'Favorite').click();
  await noteInput(page).fill('One, two, three');
  await button(page, 'Back').click();
  await openSegment(page, 'Favorites');
  await expect(page.getByTestId('session-SY1')).toBeVisible();

  await other.goto(`${sample.url}/folder`);
  await openSegment(other, 'Notes');
  await expect(other.getByRole('button', { name: /One/ })).toHaveText(['One, two, three']);
});

test('with storage full the failure is shown, and the text stays until it can be saved', async ({ page }) => {
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n += 1) {
      try {
        localStorage.setItem(`filler${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await noteInput(page).fill('Precious words');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(noteInput(page)).toHaveValue('Precious words');

  await button(page, 'Back').click();
  const card = page.getByRole('button', { name: /Precious words/ });
  await expect(card).toContainText('Not saved');
  await card.click();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await button(page, 'Retry').click();
  await expectSaved(page);
  await page.reload();
  await expect(noteInput(page)).toHaveValue('Precious words');
});
