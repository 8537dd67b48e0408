import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { button, expect, test } from './support/test.js';

const MARKUP = '<img src=x onerror=alert(1)> javascript:alert(1)';

const sheetsWith = ({ cancelled = '', board }) => ({
  congress: [{ id: 'fields', nameJa: '学術集会', shortNameJa: MARKUP, contact: MARKUP }],
  sessions: ['S1', 'S2'].map((id) => ({
    id,
    titleEn: `Session ${id}`,
    category: 'Posters',
    room: 'Hall',
    date: '2027-07-17',
    start: '9:00',
    end: '10:00',
    ...(id === 'S1' ? { code: MARKUP, labels: MARKUP, sponsor: MARKUP, descriptionJa: MARKUP } : { cancelled }),
  })),
  talks: [{ id: 'T1', sessionId: 'S1', titleEn: 'A poster', keywords: `${MARKUP};`, board }],
  exhibitors: [{ nameEn: 'Aonami', booth: 'E-1', descriptionEn: MARKUP }],
  guide: [{ kind: MARKUP, titleEn: 'Guide', bodyEn: MARKUP }],
});

test('markup in the columns stays text, they are searched, and their changes are listed', async ({
  page,
  startServer,
}, testInfo) => {
  const write = (name, cells) => writeCsvWorkbook(testInfo.outputPath(name), sheetsWith(cells));
  const server = await startServer({ workbook: await write('first', { board: 'A-1' }) });
  async function expectOnlyText() {
    await expect(page.getByText('onerror=alert(1)').filter({ visible: true }).first()).toBeVisible();
    await expect(page.locator('img[src="x"], [onerror], a[href^="javascript" i]')).toHaveCount(0);
  }

  for (const path of ['/sessions', '/sessions/S1', '/talks/T1', '/more/guide', '/search?q=onerror']) {
    await page.goto(server.url + path);
    await expectOnlyText();
  }
  await expect(page.getByTestId('result-talk')).toContainText('Board A-1');
  await expect(page.getByTestId('result-exhibitor')).toContainText('Booth E-1');
  await page.getByTestId('result-exhibitor').click();
  await expect(page).toHaveURL(/\/exhibitors\/exhibitor-/);
  await expectOnlyText();

  await page.goto(`${server.url}/more/settings`);
  await expect(page.getByText('Data version 1')).toBeVisible();
  await server.publish(await write('second', { cancelled: '中止', board: 'B-7' }));
  await button(page, 'Check for program update').click();
  await button(page, 'What changed').first().click();
  await expect(page.getByText('1 cancelled')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Cancelled sessions (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: /A poster/ })).toContainText(/B-7.*Was: A-1/);
});
