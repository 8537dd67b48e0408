// A set of a segment's records is an Int32Array with one bit for each, so that sets combine a block at a time.
// The loops are written out because Hermes interprets: a callback for each block would double the cost.

export const BLOCK = 32;

/** Every empty set is this one. Most sets of a query are empty, and so cost neither an array nor a pass over it. */
export const NONE = new Int32Array(0);

/** The place in its segment of the lowest record in a block's mask. */
export const lowestPlace = (block, mask) => block * BLOCK + 31 - Math.clz32(mask & -mask);

/** For filling a set that starts as NONE. Gives the set, with a `mask` other than 0 as one of its `blocks`. */
export function withBlock(masks, blocks, block, mask) {
  const result = masks === NONE ? new Int32Array(blocks) : masks;
  result[block] = mask;
  return result;
}

/** An undefined `masks` stands for every record. */
export function both(masks, others) {
  if (!masks || masks === others) return others;
  if (masks === NONE || others === NONE) return NONE;
  let result = NONE;
  for (let block = 0, blocks = masks.length; block < blocks; block += 1) {
    const mask = masks[block] & others[block];
    if (mask !== 0) result = withBlock(result, blocks, block, mask);
  }
  return result;
}

export function either(masks, others) {
  if (masks === NONE) return others;
  if (others === NONE) return masks;
  const result = new Int32Array(masks.length);
  for (let block = masks.length - 1; block >= 0; block -= 1) result[block] = masks[block] | others[block];
  return result;
}

export function without(masks, others) {
  if (masks === NONE || others === NONE) return masks;
  let result = NONE;
  for (let block = 0, blocks = masks.length; block < blocks; block += 1) {
    const mask = masks[block] & ~others[block];
    if (mask !== 0) result = withBlock(result, blocks, block, mask);
  }
  return result;
}

/** For filling a set that starts as NONE. Gives the set, with the record at `place` in it. */
export function withPlace(masks, blocks, place) {
  const result = masks === NONE ? new Int32Array(blocks) : masks;
  result[place >> 5] |= 1 << (place & 31);
  return result;
}

export function sizeOf(masks) {
  let size = 0;
  for (let block = masks.length - 1; block >= 0; block -= 1) {
    const mask = masks[block];
    if (mask === 0) continue;
    // Counts the bits of every 2, 4 and 8 side by side, then adds the four bytes.
    const twos = mask - ((mask >>> 1) & 0x55555555);
    const fours = (twos & 0x33333333) + ((twos >>> 2) & 0x33333333);
    const eights = (fours + (fours >>> 4)) & 0x0f0f0f0f;
    const halves = eights + (eights >>> 8);
    size += (halves + (halves >>> 16)) & 0x3f;
  }
  return size;
}

export function placesOf(masks) {
  const places = [];
  for (let block = 0, blocks = masks.length; block < blocks; block += 1) {
    for (let left = masks[block]; left !== 0; left &= left - 1) places.push(lowestPlace(block, left));
  }
  return places;
}
