import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { FIRST_SCREEN } from '../../../config/paths.js';
import { prepareBody } from '../program/preparedBody.js';
import { brandPage } from './branding.js';
import { keptFor } from './kept.js';
import { addPreview, linkedTarget } from './preview.js';

export const PAGE = 'index.html';

const asPage = (html) => ({ html, body: prepareBody(Buffer.from(html), 'text/html; charset=utf-8') });

/** The build's mobile/src/launch/firstScreen/draw.js, if it has one. The build may change while we run. */
async function loadDrawing(webDir) {
  const file = join(webDir, FIRST_SCREEN);
  const { mtimeMs } = await stat(file).catch(() => ({}));
  return mtimeMs && import(`${pathToFileURL(file)}?${mtimeMs}`);
}

/** It goes before the style sheets, so that its requests leave with the page's first packets. */
function addEarlyScript(html, source, snapshotBytes) {
  const integrity = `sha256-${createHash('sha256').update(snapshotBytes).digest('base64')}`;
  const [, script] = /<script src="([^"]*\/index-[^"]*)"/.exec(html);
  const tag = `<script data-integrity="${integrity}" data-script="${script}">${source}</script>`;
  return html.replace('<title>', (title) => tag + title);
}

/**
 * The page at `path`, whose text in the build is `built`, as its `html` and a prepared `body`. It bears the congress's
 * name and a preview of the link, and at the timeline's address the first screen.
 */
export async function servedPage(served, { path, built, webDir, language, userAgent }) {
  const { snapshot, program, make } = keptFor(served);
  const branded = make(`branded ${language}`, [built], () => brandPage(built, program.congress, language));
  // The service worker stores this one, which must hold nothing of a program that it will outlast.
  if (path === PAGE) return make(`stored ${language}`, [branded], () => asPage(branded));

  const drawing = await loadDrawing(webDir);
  const early = make(`early ${language}`, [branded, drawing], () =>
    drawing ? addEarlyScript(branded, drawing.earlyScript, served.snapshot.bytes) : branded,
  );
  const target = linkedTarget(program, path);
  if (target) return asPage(addPreview(early, program.congress, language, target));

  const showsTimeline = drawing && /^(timeline)?$/.test(path);
  const screen =
    showsTimeline && make('screens', [drawing], () => drawing.openFirstScreen(snapshot))(language, userAgent);
  return make(screen ? `timeline ${screen.key}` : `other ${language}`, [early, screen], () => {
    const html = addPreview(early, program.congress, language);
    return asPage(screen ? html.replace('<div id="root"></div>', (root) => root + screen.html) : html);
  });
}
