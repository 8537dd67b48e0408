import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { isApiPath } from '../../config/paths.js';
import { browserLanguage } from '../middleware/caller.js';
import { refusal } from '../middleware/errorReplies.js';
import { allowInlineScripts } from '../middleware/pageHeaders.js';
import { sendPublic } from '../middleware/preparedReplies.js';
import { brandedIcon, brandedManifest, isIcon, MANIFEST } from '../services/web/branding.js';
import { PAGE, servedPage } from '../services/web/page.js';

const HASHED = /^(_expo|assets)\//;
const NO_BUILD = 'The API is running, but the web app has not been built. Run "npm run build", then reload.\n';

async function isFile(dir, path) {
  if (/(^|[/\\])\./.test(path)) return false;
  return (await stat(join(dir, path)).catch(() => null))?.isFile() ?? false;
}

// An id may hold a dot, so only the first part of a path tells a missing file from an address of the app.
function wantsPage(path, accept = '*/*') {
  if (HASHED.test(path) || isApiPath(`/${path}`)) return false;
  return accept.includes('text/html') || (accept === '*/*' && !path.split('/')[0].includes('.'));
}

/** What `make(program)` gives. Before the first publish, and on any fault, nothing: the build's own file then serves. */
async function fromProgram(request, make) {
  try {
    return await make(await request.server.currentProgram());
  } catch (error) {
    const path = request.params['*'];
    if (error.code !== 'no_program') request.log.warn({ path, reason: error.message }, 'served without the brand');
    return undefined;
  }
}

async function brandedFile(request, path) {
  if (isIcon(path)) return fromProgram(request, (program) => brandedIcon(program, path));
  if (path !== MANIFEST) return undefined;
  const built = await readFile(join(request.server.settings.webDir, path), 'utf8');
  return fromProgram(request, (program) => brandedManifest(program, built, browserLanguage(request)));
}

function sendBuilt(request, reply, path) {
  reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
  return reply.sendFile(`/${path}`, request.server.settings.webDir);
}

async function sendFile(request, reply, path) {
  const branded = await brandedFile(request, path);
  return branded ? sendPublic(request, reply, branded) : sendBuilt(request, reply, path);
}

/** A file of the web build, or its one page for any address of the app. The build may change while we run. */
export async function showWebApp(request, reply) {
  const { webDir } = request.server.settings;
  const path = request.params['*'];
  reply.header('vary', 'accept-encoding');

  if (path !== PAGE) {
    if (await isFile(webDir, path)) return sendFile(request, reply, path);
    if (path !== '' && !wantsPage(path, request.headers.accept)) throw refusal(404);
  }

  reply.header('cache-control', 'no-cache');
  const built = await readFile(join(webDir, PAGE), 'utf8').catch(() => null);
  if (built === null) return reply.code(503).type('text/plain; charset=utf-8').send(NO_BUILD);
  const visitor = { language: browserLanguage(request), userAgent: request.headers['user-agent'] ?? '' };
  const page = await fromProgram(request, (program) => servedPage(program, { path, built, webDir, ...visitor }));
  allowInlineScripts(reply, page?.html ?? built);
  return page ? sendPublic(request, reply, page.body) : sendBuilt(request, reply, PAGE);
}
