import { unzipSync } from 'fflate';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { decodeText } from './decode.js';

export const isArchive = (bytes) => bytes.toString('latin1', 0, 2) === 'PK';

/**
 * A zip archive as `{names, sizeOf, read}`. An entry is unpacked only when it is read, and all that are read may come
 * to `limit` bytes. fflate never unpacks more than an entry declares, so the declared sizes are a true bound.
 */
export function openArchive(bytes, limit) {
  // Japanese Windows writes the names in Shift_JIS.
  const unzip = (options) => unzipSync(bytes, { filenameDecoder: decodeText, ...options });
  const sizes = new Map();
  let count = 0;
  unzip({
    filter({ name, size, originalSize }) {
      if ((count += 1) > LIMITS.archiveEntries) throw new Refusal('too_many_files');
      sizes.set(name, (sizes.get(name) ?? 0) + Math.max(size, originalSize));
      return false;
    },
  });
  let total = 0;
  return {
    names: [...sizes.keys()],
    sizeOf: (name) => sizes.get(name),
    read(name) {
      if (!sizes.has(name)) return undefined;
      if ((total += sizes.get(name)) > limit) throw new Refusal('unpacks_too_large', { limit });
      const entry = unzip({ filter: (candidate) => candidate.name === name })[name];
      return Buffer.from(entry.buffer, entry.byteOffset, entry.length);
    },
  };
}
