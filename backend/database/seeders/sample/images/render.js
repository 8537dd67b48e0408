// Redraws the PNG files beside this one. Run it after changing drawings.js, logos.js or tables/rooms.txt:
//   node backend/database/seeders/sample/images/render.js
// It needs Chromium, ImageMagick and the Noto Sans CJK font.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { ACCESS_MAP, FLOORS } from '../venue.js';
import { drawAccess, drawFloor } from './drawings.js';
import { LOGOS } from './logos.js';

const drawings = [
  ...FLOORS.map(({ labelEn, image }) => [image, drawFloor(labelEn)]),
  [ACCESS_MAP, drawAccess()],
  ...LOGOS,
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
  args: ['--disable-lcd-text'],
});
const page = await browser.newPage({ viewport: { width: 2000, height: 2000 } });
for (const [name, svg] of drawings) {
  await page.setContent(`<body style="margin:0">${svg}</body>`);
  const file = fileURLToPath(new URL(name, import.meta.url));
  // A small palette cuts the files to a third, and every phone stores them.
  execFileSync('convert', ['png:-', '-strip', '+dither', '-colors', '96', `PNG8:${file}`], {
    input: await page.locator('svg').screenshot(),
  });
}
await browser.close();
