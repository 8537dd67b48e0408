// A set of a segment's records is an Int32Array with one bit for each, so that sets combine a block at a time.
// The loops are written out because Hermes interprets: a callback for each block would double the cost.

export const BLOCK = 32;

/** The place in its segment of the lowest record in a block's mask. */
export const lowestPlace = (block, mask) => block * BLOCK + 31 - Math.clz32(mask & -mask);

/** An undefined `masks` stands for every record. */
export function both(masks, others) {
  if (!masks) return others;
  const result = new Int32Array(masks.length);
  for (let block = masks.length - 1; block >= 0; block -= 1) result[block] = masks[block] & others[block];
  return result;
}

export function either(masks, others) {
  const result = new Int32Array(masks.length);
  for (let block = masks.length - 1; block >= 0; block -= 1) result[block] = masks[block] | others[block];
  return result;
}

export function isEmpty(masks) {
  for (let block = masks.length - 1; block >= 0; block -= 1) if (masks[block] !== 0) return false;
  return true;
}

export function sizeOf(masks) {
  let size = 0;
  for (let block = masks.length - 1; block >= 0; block -= 1) {
    for (let left = masks[block]; left !== 0; left &= left - 1) size += 1;
  }
  return size;
}

/** Calls `visit` with each place in the set, in order, until it returns true. Tells whether it did. */
export function somePlace(masks, visit) {
  for (let block = 0, blocks = masks.length; block < blocks; block += 1) {
    for (let left = masks[block]; left !== 0; left &= left - 1) if (visit(lowestPlace(block, left))) return true;
  }
  return false;
}
