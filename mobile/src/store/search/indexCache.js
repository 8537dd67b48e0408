import { packIndex, unpackIndex } from '@congress/core/search/packing.js';
import { INDEX_FORMAT } from '@congress/core/search/programIndex.js';
import { readIndex, writeIndex } from '../../platform/searchCache.js';
import { inSlices } from '../../utils/inSlices.js';

async function readStored(name, fits) {
  try {
    const packed = await readIndex(name, fits);
    return packed && unpackIndex(packed);
  } catch {
    return null;
  }
}

/**
 * The index that is stored under `name` for these `editions`, or else the one that the generator `steps` builds, which
 * is then stored. Gives null, and stores nothing, once `isWanted()` turns false. In place of `steps`, `stepsFrom(earlier)`
 * builds on the index that is stored for other editions, if there is one.
 */
export async function loadIndex({ name, editions, steps, stepsFrom, isWanted = () => true }) {
  const key = JSON.stringify([INDEX_FORMAT, ...editions]);
  const stored = await readStored(name, (its) => its === key);
  if (stored) return stored;

  const isOfThisFormat = (its) => its.startsWith(`[${INDEX_FORMAT},`);
  const index = await inSlices(steps ?? stepsFrom(await readStored(name, isOfThisFormat)), isWanted);
  // It is only a cache: on a full disk search still works, and the next launch builds it again.
  if (index) writeIndex(name, key, packIndex(index)).catch(() => {});
  return index;
}
