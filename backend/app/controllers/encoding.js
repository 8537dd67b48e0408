// Below this, the encoding's own header costs more than it saves.
const MIN_COMPRESSED_BYTES = 512;
const ACCEPTS = Object.entries({
  br: /\bbr\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/,
  gzip: /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/,
});

/** The bytes to send for a prepared body, in the best encoding that the client takes. Sets the headers to match. */
export function encodeFor(request, reply, body) {
  reply.header('content-type', 'application/json; charset=utf-8');
  if (body.bytes.length < MIN_COMPRESSED_BYTES) return body.bytes;
  // Clients count decoded bytes as they arrive, and need the decoded total to show progress.
  reply.header('x-content-length', body.bytes.length).header('vary', 'accept-encoding');
  const accepted = request.headers['accept-encoding'] ?? '';
  const encoding = ACCEPTS.find(([, pattern]) => pattern.test(accepted))?.[0];
  if (encoding) reply.header('content-encoding', encoding);
  return body.encoded(encoding ?? 'identity');
}

/** As `encodeFor`, for a body that anyone may keep and ask about again. */
export function encodePublic(request, reply, body) {
  reply.header('cache-control', 'no-cache').header('etag', body.etag);
  if (!request.headers['if-none-match']?.includes(body.etag.slice(2))) return encodeFor(request, reply, body);
  return reply.code(304).send();
}
