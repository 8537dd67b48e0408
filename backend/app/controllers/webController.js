import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { isApiPath } from '../../config/paths.js';
import { refusal } from '../middleware/errorReplies.js';
import { allowInlineScripts } from '../middleware/pageHeaders.js';

const PAGE = 'index.html';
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

/** A file of the web build, or its one page for any address of the app. The build may change while we run. */
export async function showWebApp(request, reply) {
  const { webDir } = request.server.settings;
  const path = request.params['*'];
  reply.header('vary', 'accept-encoding');

  if (path !== PAGE) {
    if (await isFile(webDir, path)) {
      reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      return reply.sendFile(`/${path}`, webDir);
    }
    if (path !== '' && !wantsPage(path, request.headers.accept)) throw refusal(404);
  }

  reply.header('cache-control', 'no-cache');
  const html = await readFile(join(webDir, PAGE), 'utf8').catch(() => null);
  if (html === null) return reply.code(503).type('text/plain; charset=utf-8').send(NO_BUILD);
  allowInlineScripts(reply, html);
  return reply.sendFile(`/${PAGE}`, webDir);
}
