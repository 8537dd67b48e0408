import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { isApiPath } from '../../config/paths.js';
import { browserLanguage } from '../middleware/caller.js';
import { refusal } from '../middleware/errorReplies.js';
import { allowInlineScripts } from '../middleware/pageHeaders.js';
import { sendPublic } from '../middleware/preparedReplies.js';
import { brandedIcon, brandedText, isBrandedText, isIcon, PAGE } from '../services/web/branding.js';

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

/** The congress's own form of a file, if it has one. Before the first publish, and on any fault, the build's serves. */
async function brandedFile(request, path, built) {
  if (!(isBrandedText(path) || isIcon(path))) return undefined;
  try {
    const program = await request.server.currentProgram();
    if (isIcon(path)) return await brandedIcon(program, path);
    const text = built ?? (await readFile(join(request.server.settings.webDir, path), 'utf8'));
    return brandedText(program, path, text, browserLanguage(request));
  } catch (error) {
    if (error.code !== 'no_program') request.log.warn({ path, reason: error.message }, 'served without the brand');
    return undefined;
  }
}

async function sendFile(request, reply, path, built) {
  const branded = await brandedFile(request, path, built);
  if (branded) return sendPublic(request, reply, branded);
  reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
  return reply.sendFile(`/${path}`, request.server.settings.webDir);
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
  const html = await readFile(join(webDir, PAGE), 'utf8').catch(() => null);
  if (html === null) return reply.code(503).type('text/plain; charset=utf-8').send(NO_BUILD);
  allowInlineScripts(reply, html);
  return sendFile(request, reply, PAGE, html);
}
