import axios from 'axios';
import { serverAddress } from '../platform/system.js';
import { ApiError } from './ApiError.js';

/** Counted from the last progress, or a large download on venue Wi-Fi could never finish. */
const STALL_MS = 15_000;

export const http = axios.create({ validateStatus: null, transformResponse: [] });

const watchers = new Set();

/**
 * Calls `listener(outcome)` after each request: 'reached', 'offline', or 'failing' when the server or a proxy before it
 * answered with a fault of its own. Returns a function that stops it.
 */
export function watchReachability(listener) {
  watchers.add(listener);
  return () => watchers.delete(listener);
}

/** Android reports that a text has grown, but not by how much. */
const bytesSoFar = (loaded, xhr) => loaded || new TextEncoder().encode(xhr?.response).length;

async function send(endpoint, options) {
  const { body, params, token, headers, bytes, file, onProgress, onSent, signal, stallMs = STALL_MS } = options;
  const baseURL = serverAddress();
  if (!baseURL) throw new ApiError('offline');
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;
  let settled = false;
  const progressed = () => {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(abort, stallMs);
  };
  const sent = ({ progress = 0 }) => {
    progressed();
    if (!settled) onSent?.(progress);
  };
  progressed();
  signal?.addEventListener('abort', abort);
  try {
    return await http.request({
      ...endpoint,
      baseURL,
      params,
      data: body,
      headers: { Accept: 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      responseType: bytes || file ? 'arraybuffer' : 'text',
      signal: controller.signal,
      onUploadProgress: body && sent,
      onDownloadProgress: ({ loaded, total, event }) => {
        progressed();
        // A compressed reply counts its progress in uncompressed bytes.
        const size = Number(event?.target?.getResponseHeader?.('X-Content-Length')) || total;
        if (size && !settled) onProgress?.(Math.min(1, bytesSoFar(loaded, event?.target) / size));
      },
    });
  } catch {
    throw new ApiError('offline');
  } finally {
    settled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** 511 is how a captive portal asks for its sign-in. */
const isServerFault = (status) => status >= 500 && status !== 511;

/** For a reply that is not ours: a proxy's page about a server that is down, or else a captive portal's. */
const foreignReply = (status) =>
  isServerFault(status) ? new ApiError('refused', { status, code: 'server_error' }) : new ApiError('offline');

function parseJson(text, status) {
  try {
    return JSON.parse(text);
  } catch {
    throw foreignReply(status);
  }
}

function read({ status, headers, data }, { schema, bytes, file }) {
  const type = headers['content-type'];
  if (file && status === 200 && !/^text\//.test(type)) return new Uint8Array(data);
  if (bytes) {
    if (status === 200 && /^image\//.test(type)) return new Uint8Array(data);
    throw /^application\/json/.test(type) && !isServerFault(status) ? new ApiError('invalid') : foreignReply(status);
  }
  if (status === 204 && !schema) return null;
  const body = parseJson(file ? new TextDecoder().decode(data) : data, status);
  if (status >= 300) {
    if (typeof body?.error?.code !== 'string') throw foreignReply(status);
    const { code, message } = body.error;
    throw new ApiError('refused', { status, code, message, body, retryAfter: Number(headers['retry-after']) || 0 });
  }
  if (!schema) return body;
  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError('invalid');
  return result.data;
}

/**
 * Calls one of `endpoints` and resolves to its JSON, checked by the zod `schema`, or to an image's `bytes`, or to those
 * of any `file`. Other options: `body`, `params`, `token`, `headers`, `signal`, `stallMs`, and `onSent(fraction)` and
 * `onProgress(fraction)` for the two directions. Rejects with an ApiError.
 */
export async function request(endpoint, options = {}) {
  let outcome = 'reached';
  try {
    return read(await send(endpoint, options), options);
  } catch (error) {
    if (error.kind === 'offline') outcome = 'offline';
    else if (isServerFault(error.status)) outcome = 'failing';
    throw error;
  } finally {
    if (!options.signal?.aborted) for (const watcher of watchers) watcher(outcome);
  }
}
