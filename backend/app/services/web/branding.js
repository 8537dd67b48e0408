import { basename } from 'node:path';
import { iconAddress, shortNameOf } from '@congress/core/program/brand.js';
import { localized } from '@congress/core/text/localized.js';
import { escapeUTF8 } from 'entities';
import { prepareBody } from '../program/preparedBody.js';
import { drawIcon } from './icons.js';

export const PAGE = 'index.html';
const MANIFEST = 'manifest.webmanifest';
const ICONS = new Map([
  ['favicon.png', { size: 48, share: 0.96 }],
  ['apple-touch-icon.png', { size: 180, share: 0.8 }],
  ['icon-192.png', { size: 192, share: 0.8 }],
  ['icon-512.png', { size: 512, share: 0.8 }],
]);

function brandPage(html, congress, language) {
  const name = escapeUTF8(shortNameOf(congress, language));
  return html
    .replace(/(<title>)[^<]*/, (_, start) => start + name)
    .replace(/(name="apple-mobile-web-app-title" content=")[^"]*/, (_, start) => start + name)
    .replace(/(name="theme-color" content=")([^"]*)/, (_, start, navy) => start + (congress.color ?? navy))
    .replace(/(icon" href=")([^"]*)/g, (_, start, path) => start + iconAddress(path, congress));
}

function brandManifest(json, congress, language) {
  const manifest = JSON.parse(json);
  return JSON.stringify({
    ...manifest,
    lang: language,
    name: localized(congress, 'name', language),
    short_name: shortNameOf(congress, language),
    ...(congress.color && { theme_color: congress.color, background_color: congress.color }),
    icons: manifest.icons.map((icon) => ({ ...icon, src: iconAddress(icon.src, congress) })),
  });
}

const TEXTS = new Map([
  [PAGE, { type: 'text/html; charset=utf-8', brand: brandPage }],
  [MANIFEST, { type: 'application/manifest+json; charset=utf-8', brand: brandManifest }],
]);

const kept = new WeakMap();

/** What is made from a served program lasts as long as its version. */
function keptFor({ snapshot }) {
  if (!kept.has(snapshot)) kept.set(snapshot, { congress: JSON.parse(snapshot.bytes).congress, files: new Map() });
  return kept.get(snapshot);
}

export const isBrandedText = (path) => TEXTS.has(path);
export const isIcon = (path) => ICONS.has(path);

/** The page or the manifest, whose text in the build is `built`, in the congress's name and color. A prepared body. */
export function brandedText(program, path, built, language) {
  const { congress, files } = keptFor(program);
  const key = `${path} ${language}`;
  if (files.get(key)?.built !== built) {
    const { type, brand } = TEXTS.get(path);
    files.set(key, { built, body: prepareBody(Buffer.from(brand(built, congress, language)), type) });
  }
  return files.get(key).body;
}

/** An icon made from the congress's logo, as a prepared body, or undefined if it has none. */
export async function brandedIcon(program, path) {
  const { congress, files } = keptFor(program);
  const logo = congress.logoUrl && (await program.image(basename(congress.logoUrl)));
  if (!logo) return undefined;
  const prepare = (bytes) => prepareBody(bytes, 'image/png');
  if (!files.has(path)) files.set(path, drawIcon(logo, ICONS.get(path)).then(prepare));
  return files.get(path);
}
