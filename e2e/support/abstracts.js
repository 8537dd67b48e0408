import { writeCsvWorkbook } from '../../backend/tests/support/workbooks.js';
import { button, expect, test as base } from './test.js';

export const PASSWORD = 'Marked-Password-7391';
export const MARKS = ['MARKEDABSTRACT4412', '秘密のしるし'];

const session = (id, start, end, room) => ({
  id,
  titleEn: `Session ${id}`,
  category: 'Oral',
  room,
  date: '2027-07-17',
  start,
  end,
});
const talk = (id, fields) => ({ id, sessionId: 'S1', titleEn: `Talk ${id}`, authors: '山田 太郎', ...fields });

const SHEETS = {
  congress: [{ id: 'marked', nameJa: '試験学会', nameEn: 'Marked Congress' }],
  sessions: [session('S1', '09:00', '10:00', 'Hall A'), session('S2', '10:00', '11:00', 'Hall B')],
  talks: [
    talk('T1', {
      abstractJa: `【目的】歩行時のふらつきを調べた。<BR>【結果】peak VO<SUB>2</SUB>が改善した。${MARKS[1]}`,
      abstractEn: `Purpose: To study unsteadiness. Results: ${MARKS[0]}`,
    }),
    talk('T2', { abstractJa: '第二の抄録。' }),
    talk('T3'),
  ],
};

/** Session S2 moves, S3 is new, talk T2 is withdrawn and T1 has a corrected abstract. */
const REVISED = {
  ...SHEETS,
  sessions: [SHEETS.sessions[0], session('S2', '10:30', '11:30', 'Hall A'), session('S3', '13:00', '14:00', 'Hall B')],
  talks: [talk('T1', { abstractEn: 'A corrected abstract.' }), talk('T2', { withdrawn: 'yes' }), talk('T3')],
};

export const test = base.extend({
  /** A server of the test's own with the small congress above. `revise()` publishes its second version. */
  marked: async ({ startServer }, provide, info) => {
    const workbook = await writeCsvWorkbook(info.outputPath('first'), SHEETS);
    const server = await startServer({ workbook, password: PASSWORD });
    const revise = async () => server.publish(await writeCsvWorkbook(info.outputPath('second'), REVISED));
    await provide(Object.assign(server, { revise }));
  },
});

export const passwordField = (page) => page.getByLabel('Password', { exact: true });

export async function submit(page, password) {
  await passwordField(page).fill(password);
  await passwordField(page).press('Enter');
}

/** Leaves the page on talk T1, readable. */
export async function unlock(page, server) {
  await page.goto(`${server.url}/talks/T1`);
  await button(page, 'Enter password').click();
  await submit(page, PASSWORD);
  await expect(page.getByText('Abstracts unlocked')).toBeVisible();
}

export async function lockAgain(page, server) {
  await page.goto(`${server.url}/more/settings`);
  await button(page, 'Lock again').click();
  await button(page, 'Lock').click();
  await expect(page.getByText('Abstracts locked and erased')).toBeVisible();
}

/** All that the site keeps in the browser, as text: cookies, web storage, IndexedDB and the service worker's caches. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const decode = (_, value) =>
      ArrayBuffer.isView(value) || value instanceof ArrayBuffer ? new TextDecoder().decode(value) : value;
    const found = [document.cookie, { ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        found.push(await result(database.transaction(store).objectStore(store).getAll()));
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      for (const response of await (await caches.open(name)).matchAll()) {
        found.push(response.url, /font|image/.test(response.headers.get('content-type')) ? '' : await response.text());
      }
    }
    return JSON.stringify(found, decode);
  });
