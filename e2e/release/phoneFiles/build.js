import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../../scripts/shell.js';
import { exportWeb, writeServiceWorker } from '../../../scripts/web/build.js';
import { addFonts } from '../../../scripts/web/page.js';

export const PHONE_FILES_DIR = join(ROOT, 'mobile/dist-phone-files');

const WEB_STYLES = /<style[^]*?<\/style>|<link [^>]*\.css"[^>]*>/g;

/** In place of all the web page's CSS, which a phone does not have either. */
const phoneStyles = (fonts) => `<link rel="stylesheet" href="${fonts}">
<style>
  html, body, #root { height: 100%; margin: 0; overflow: hidden }
  #root { display: flex }
  /* A phone takes a covered tab off the screen. In a browser the library only lays it underneath. */
  [style*="z-index: -1"]:has(> [aria-hidden="true"]) { visibility: hidden }
  /* A covered screen keeps its size on a phone, and so its lists keep their place. */
  [style*="inset: 0px; display: none"] { display: flex !important; visibility: hidden }
  /* If it is as tall as the body, the stack lets a linked screen grow, and a list would draw every row. */
  body { padding-bottom: 1px }
  * { overflow-anchor: none }
</style>`;

/** Gives the text fonts the family names that they have on a phone. */
function addFont(name, content) {
  const url = `/assets/fonts/${name}`;
  mkdirSync(join(PHONE_FILES_DIR, 'assets/fonts'), { recursive: true });
  writeFileSync(join(PHONE_FILES_DIR, url), name.endsWith('.css') ? content.replaceAll(" Variable'", "'") : content);
  return url;
}

/** Builds the phones' views for a browser: see metro.config.cjs. */
export async function buildPhoneFiles() {
  const config = join(import.meta.dirname, 'metro.config.cjs');
  await exportWeb("Building the phones' files for a browser", PHONE_FILES_DIR, {
    EXPO_OVERRIDE_METRO_CONFIG: config,
    CONGRESS_TRIAL_BUILD: '1',
  });
  const page = join(PHONE_FILES_DIR, 'index.html');
  const bare = readFileSync(page, 'utf8').replace(WEB_STYLES, '');
  writeFileSync(page, bare.replace('</head>', `${phoneStyles(addFonts(addFont))}</head>`));
  await writeServiceWorker(PHONE_FILES_DIR);
}
