import { createHash } from 'node:crypto';
import { posix, win32 } from 'node:path';
import { isNothing, toText } from '../cells/text.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { readBounded } from './sourceFiles.js';

const SIGNATURE = /^(\x89PNG|\xff\xd8\xff|RIFF.{4}WEBP)/s;
const JPEG_SCAN = 0xda;

/** A thumbnail among a JPEG's segments has an end of its own, so the picture's is looked for after them. */
function jpegEnds(bytes) {
  let at = 2;
  while (bytes[at + 1] !== JPEG_SCAN) at += bytes[at + 1] === 0xff ? 1 : 2 + bytes.readUInt16BE(at + 2);
  return bytes.includes('ffd9', at, 'hex');
}

// A file's size is in its first bytes, so one that was copied or downloaded only in part measures as well as any.
const IS_WHOLE = {
  png: (bytes) => bytes.includes('49454e44ae426082', 0, 'hex'),
  jpg: jpegEnds,
  webp: (bytes) => bytes.length >= bytes.readUInt32LE(4) + 8,
};

async function measure(bytes, name) {
  const { imageSize } = await import('image-size');
  try {
    // The library knows many formats that the app cannot show, so only ours reach it.
    if (SIGNATURE.test(bytes.toString('latin1', 0, 12))) {
      const { width, height, type, orientation } = imageSize(bytes);
      // A camera stores an upright photograph on its side, and notes the turn.
      const size = orientation > 4 ? { width: height, height: width } : { width, height };
      if (width > 0 && height > 0) return { type, size, whole: IS_WHOLE[type](bytes) };
    }
  } catch {
    // A damaged image gets the same answer as a file of another kind.
  }
  throw new Refusal('image_invalid', { name });
}

function toPath(name) {
  // Japanese Windows shows the backslash as a yen sign.
  const path = posix.normalize(name.replace(/[\\¥￥]/g, '/'));
  if (win32.isAbsolute(path) || /^([a-z]+:|\.\.(\/|$))/i.test(path)) throw new Refusal('image_outside', { name });
  return path;
}

/** Loads the images that cells name. `add` gives the URL of one, or reports against the cell and gives undefined. */
export function createImageStore(findImage) {
  const images = new Map();
  const sizes = {};
  const urls = new Map();
  let total = 0;

  async function load(path) {
    if (total > LIMITS.allImageBytes) return undefined;
    const bytes = await readBounded(await findImage(path), LIMITS.imageBytes, 'image_too_heavy');
    total += bytes.length;
    if (total > LIMITS.allImageBytes) throw new Refusal('images_too_heavy');
    const { type, size, whole } = await measure(bytes, path);
    if (!whole) throw new Refusal('image_cut_off', { name: path });
    if (Math.max(size.width, size.height) > LIMITS.imageSide) throw new Refusal('image_too_wide', { name: path });
    const name = `${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.${type}`;
    images.set(name, { name, bytes });
    sizes[`/images/${name}`] = size;
    return `/images/${name}`;
  }

  async function add(row, field, written) {
    try {
      const path = toPath(written);
      if (!urls.has(path)) urls.set(path, load(path));
      return await urls.get(path);
    } catch (error) {
      return row.refuse(field, error);
    }
  }

  return {
    sizes,
    list: () => [...images.values()],
    add,
    /** For a cell that may be empty, which gives null. */
    addIfNamed(row, field) {
      const written = row.read(field, toText) ?? '';
      return isNothing(written) ? null : add(row, field, written);
    },
  };
}
