import { createHash } from 'node:crypto';
import { realpath } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep, win32 } from 'node:path';
import { imageSize } from 'image-size';
import { grouped, LIMITS, megabytes } from '../limits.js';
import { quote, Refusal } from '../report.js';
import { onDisk, readBounded } from './disk.js';

const SIGNATURE = /^(\x89PNG|\xff\xd8\xff|RIFF.{4}WEBP)/s;

function measure(bytes, name) {
  try {
    // The library knows many formats that the app cannot show, so only ours reach it.
    if (SIGNATURE.test(bytes.toString('latin1', 0, 12))) {
      const { width, height, type, orientation } = imageSize(bytes);
      // A camera stores an upright photograph on its side, and notes the turn.
      if (width > 0 && height > 0)
        return { type, size: orientation > 4 ? { width: height, height: width } : { width, height } };
    }
  } catch {
    // A damaged image gets the same answer as a file of another kind.
  }
  throw new Refusal(`${quote(name)} is not a PNG, JPEG or WebP image, or it is damaged. Save it again as PNG or JPEG.`);
}

async function locate(folder, name) {
  const root = await onDisk(folder, realpath(folder));
  const checkInside = (path) => {
    const inner = relative(root, path);
    if (win32.isAbsolute(name) || /^[a-z]+:/i.test(name) || isAbsolute(inner) || inner.split(sep)[0] === '..') {
      throw new Refusal(
        `${quote(name)} is outside the workbook's folder. Copy the image beside the workbook and write its file name.`,
      );
    }
    return path;
  };
  // Japanese Windows shows the backslash as a yen sign.
  const path = checkInside(resolve(root, name.replace(/[\\¥￥]/g, '/')));
  // Files copied from a Mac have their voiced marks stored apart. The second check is for links.
  const found = realpath(path).catch(() => realpath(resolve(root, relative(root, path).normalize('NFD'))));
  return checkInside(await onDisk(name, found));
}

/** Loads the images that cells name. `add` gives the URL of one, or reports against the cell and gives undefined. */
export function createImageStore(folder) {
  const images = new Map();
  const sizes = {};
  const urls = new Map();
  let total = 0;

  async function load(path, written) {
    if (total > LIMITS.allImageBytes) return undefined;
    const bytes = await readBounded(path, written, LIMITS.imageBytes, 'Save a smaller copy.');
    total += bytes.length;
    if (total > LIMITS.allImageBytes) {
      throw new Refusal(
        `The images come to more than ${megabytes(LIMITS.allImageBytes)} in all. Use fewer or smaller ones.`,
      );
    }
    const { type, size } = measure(bytes, written);
    if (Math.max(size.width, size.height) > LIMITS.imageSide) {
      throw new Refusal(
        `${quote(written)} is over ${grouped(LIMITS.imageSide)} pixels long, too much for a phone. Save a smaller copy.`,
      );
    }
    const name = `${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.${type}`;
    images.set(name, { name, bytes });
    sizes[`/images/${name}`] = size;
    return `/images/${name}`;
  }

  return {
    sizes,
    list: () => [...images.values()],
    async add(row, field, written) {
      try {
        const path = await locate(folder, written);
        if (!urls.has(path)) urls.set(path, load(path, written));
        return await urls.get(path);
      } catch (error) {
        return row.refuse(field, error);
      }
    },
  };
}
