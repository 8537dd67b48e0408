const ACCEPTS = Object.entries({
  br: /\bbr\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/,
  gzip: /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/,
});

/** `{status, headers, payload}` for a prepared body, or a promise of that, in the best encoding the client takes. */
export function privateReply(request, body, headers = {}) {
  const replyWith = (payload, length = payload.length) => {
    headers['content-type'] = 'application/json; charset=utf-8';
    headers['content-length'] = length;
    return { status: 200, headers, payload };
  };
  if (body.shortText) return replyWith(body.shortText, body.bytes.length);
  // Clients count decoded bytes as they arrive, and need the decoded total to show progress.
  headers['x-content-length'] = body.bytes.length;
  headers.vary = 'accept-encoding';
  const [encoding] = ACCEPTS.find(([, pattern]) => pattern.test(request.headers['accept-encoding'] ?? '')) ?? [];
  if (!encoding) return replyWith(body.bytes);
  headers['content-encoding'] = encoding;
  return body.encoded(encoding).then(replyWith);
}

/** The same for a body that anyone may keep and ask about again. */
export function publicReply(request, body) {
  const etag = body.etag();
  const headers = { 'cache-control': 'no-cache', etag, 'x-content-type-options': 'nosniff' };
  if (request.headers['if-none-match']?.includes(etag.slice(2))) return { status: 304, headers };
  return privateReply(request, body, headers);
}

export const send = (reply, { status, headers, payload }) => reply.code(status).headers(headers).send(payload);
