import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's top two levels take ten to twenty times as long, which the first request after a publish would wait for.
// Level 9 takes about 15 ms to start, which gains a short body nothing, and a shared link's page is made for each visit.
const SHORT_BYTES = 100_000;
const brotliFor = ({ length }) => ({ params: { [constants.BROTLI_PARAM_QUALITY]: length < SHORT_BYTES ? 6 : 9 } });

const COMPRESSORS = {
  br: (bytes) => promisify(brotliCompress)(bytes, brotliFor(bytes)),
  gzip: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

/** Bytes that many will fetch. Each encoding is made once, off the main thread, when first asked for. */
export function prepareBody(bytes, type = 'application/json; charset=utf-8') {
  const encodings = {};
  let etag;
  return {
    bytes,
    type,
    // Weak, since it stands for every encoding.
    etag: () => (etag ??= `W/"${createHash('sha256').update(bytes).digest('base64url').slice(0, 27)}"`),
    encoded: (encoding) => (encodings[encoding] ??= COMPRESSORS[encoding](bytes)),
  };
}
