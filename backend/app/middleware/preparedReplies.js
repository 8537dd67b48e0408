const ACCEPTS = Object.entries({
  br: /\bbr\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/,
  gzip: /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/,
});
const TOO_SHORT_TO_COMPRESS = 512;

/** Sends a prepared body in the best encoding that the client takes. */
export async function sendPrivate(request, reply, body) {
  reply.type(body.type);
  if (body.bytes.length < TOO_SHORT_TO_COMPRESS) return reply.send(body.bytes);
  // Clients count decoded bytes as they arrive, and need the decoded total to show progress.
  reply.headers({ 'x-content-length': body.bytes.length, vary: 'accept-encoding' });
  const [encoding] = ACCEPTS.find(([, pattern]) => pattern.test(request.headers['accept-encoding'] ?? '')) ?? [];
  if (!encoding) return reply.send(body.bytes);
  return reply.header('content-encoding', encoding).send(await body.encoded(encoding));
}

/** The same for a body that anyone may keep and ask about again. */
export function sendPublic(request, reply, body) {
  const etag = body.etag();
  reply.headers({ 'cache-control': 'no-cache', etag });
  if (request.headers['if-none-match']?.includes(etag.slice(2))) return reply.code(304).send();
  return sendPrivate(request, reply, body);
}
