import { fileURLToPath } from 'node:url';
import { buildProgram } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const PUBLIC = fileURLToPath(new URL('../../mobile/public', import.meta.url));

let api;
beforeAll(async () => {
  api = await createTestApp({ env: { CONGRESS_WEB_DIR: PUBLIC } });
  const [content, abstracts] = buildProgram();
  Object.assign(content.talks[0], { titleJa: 'VO<SUB>2</SUB> "$&" </title>', titleEn: 'Peak uptake' });
  Object.assign(content.talks[1], { withdrawn: true });
  await api.publish(content, abstracts);
});
afterAll(() => api.close());

async function previewOf(path, language = 'ja') {
  const page = String((await api.call('GET', path, { headers: { accept: '*/*', 'accept-language': language } })).body);
  expect(page).not.toContain('secret');
  const tags = [...page.matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g)];
  return Object.fromEntries(tags.map(([, name, text]) => [name, text]));
}

test("a link's preview names its session or talk, as text, and holds no abstract", async () => {
  expect(await previewOf('/sessions/s0')).toEqual({
    site_name: 'テスト学術集会',
    title: 'セッション A',
    description: expect.stringMatching(/^7月17日\(土\) \d\d:\d\d–\d\d:\d\d/),
  });
  expect((await previewOf('/talks/t0')).title).toBe('VO2 &quot;$&amp;&quot; &lt;/title&gt;');
  expect((await previewOf('/talks/t0', 'en')).title).toBe('Peak uptake');
  expect((await previewOf('/talks/t1', 'en')).description).toBe('Withdrawn');
});

test('any other address names the congress, and the page that devices store has no preview', async () => {
  for (const path of ['/', '/talks/gone', '/more']) expect((await previewOf(path)).title).toBe('テスト学術集会');
  expect(await previewOf('/index.html')).toEqual({});
});
