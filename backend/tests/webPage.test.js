import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finishPage } from '../../scripts/web/page.js';

const SCRIPTS = '/_expo/static/js/web';
// What the build rewrites in Expo's export.
const TAGS = {
  preload: '<link rel="preload" href="/app.css" as="style">',
  stylesheet: '<link rel="stylesheet" href="/app.css">',
  text: '<link rel="fonts" href="/fonts/text.css">',
  icons: '<link rel="stylesheet" href="/fonts/icons.css" />',
  head: '</head>',
  __common: `<script src="${SCRIPTS}/__common-1.js" defer></script>`,
};

async function finish(tags) {
  const folder = mkdtempSync(join(tmpdir(), 'congress-page-'));
  try {
    mkdirSync(join(folder, SCRIPTS), { recursive: true });
    for (const name of ['index-1.js', '__common-1.js']) writeFileSync(join(folder, SCRIPTS, name), '');
    writeFileSync(join(folder, 'app.css'), 'p{margin:0}');
    writeFileSync(join(folder, 'index.html'), `${Object.values(tags).join('')}<script src="${SCRIPTS}/index-1.js">`);
    await finishPage(folder);
    return readFileSync(join(folder, 'index.html'), 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('the page holds its style sheet, and only names the shared script', async () => {
  const html = await finish(TAGS);
  expect(html).toContain('src:url(data:font/woff2;base64,');
  expect(html).toMatch(/^<style>p{margin:0}<\/style>/);
  expect(html).toContain(`<link rel="late-script" href="${SCRIPTS}/__common-1.js"></head>`);
  expect(html.match(/<script/g)).toHaveLength(1);
});

test.each(Object.keys(TAGS))('an export without the %s tag fails the build', async (name) => {
  await expect(finish({ ...TAGS, [name]: '' })).rejects.toThrow(new RegExp(`has no .*${name}.* to rewrite`));
});
