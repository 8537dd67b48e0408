import { basename } from 'node:path';
import { iconAddress, shortNameOf } from '@congress/core/program/brand.js';
import { localized } from '@congress/core/text/localized.js';
import { escapeUTF8 } from 'entities';
import { prepareBody } from '../program/preparedBody.js';
import { drawIcon } from './icons.js';
import { keptFor } from './kept.js';

export const MANIFEST = 'manifest.webmanifest';
const ICONS = new Map([
  ['favicon.png', { size: 48, share: 0.96 }],
  ['apple-touch-icon.png', { size: 180, share: 0.8 }],
  ['icon-192.png', { size: 192, share: 0.8 }],
  ['icon-512.png', { size: 512, share: 0.8 }],
]);

export function brandPage(html, congress, language) {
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

export const isIcon = (path) => ICONS.has(path);

/** The manifest, whose text in the build is `built`, in the congress's name and color. A prepared body. */
export function brandedManifest(program, built, language) {
  const kept = keptFor(program);
  return kept.make(`${MANIFEST} ${language}`, [built], () => {
    const json = brandManifest(built, kept.program.congress, language);
    return prepareBody(Buffer.from(json), 'application/manifest+json; charset=utf-8');
  });
}

/** An icon made from the congress's logo, as a prepared body, or undefined if it has none. */
export async function brandedIcon(program, path) {
  const kept = keptFor(program);
  const { congress } = kept.program;
  const logo = congress.logoUrl && (await program.image(basename(congress.logoUrl)));
  if (!logo) return undefined;
  const prepare = (bytes) => prepareBody(bytes, 'image/png');
  return kept.make(path, [], () => drawIcon(logo, ICONS.get(path)).then(prepare));
}
