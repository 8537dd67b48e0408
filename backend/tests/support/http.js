import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const withBearer = (headers, token) => ({ ...headers, ...(token && { authorization: `Bearer ${token}` }) });

/**
 * One request, exactly as given: unlike fetch, it adds no Accept headers, tidies no path and decompresses nothing.
 * Gives `{status, headers, body}`, the body parsed if it is plain JSON and a buffer otherwise.
 */
export async function callServer(origin, method, path, { body, token, headers } = {}) {
  const payload =
    typeof body === 'string' || body === undefined || body instanceof Uint8Array ? body : JSON.stringify(body);
  const about = payload !== undefined && {
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(payload),
  };
  const sent = request(origin, { method, path, headers: { ...about, ...withBearer(headers, token) } });
  // A server that refuses a large body may close the connection while it is still being sent.
  const [reply] = await once(sent.on('error', () => {}).end(payload), 'response');
  const bytes = await buffer(reply);
  const isJson = bytes.length > 0 && /json/.test(reply.headers['content-type']) && !reply.headers['content-encoding'];
  return { status: reply.statusCode, headers: reply.headers, body: isJson ? JSON.parse(bytes) : bytes };
}
