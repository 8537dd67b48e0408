import { createHash } from 'node:crypto';

/** A repeatable source of choices: hashes of the seed and a counter, read four bytes at a time. */
export function createRandom(seed) {
  let block = Buffer.alloc(0);
  let blocks = 0;
  let offset = 0;

  function next() {
    if (offset === block.length) {
      block = createHash('sha512').update(`${seed}/${blocks++}`).digest();
      offset = 0;
    }
    offset += 4;
    return block.readUInt32BE(offset - 4) / 2 ** 32;
  }

  const between = (low, high) => low + next() * (high - low);
  const integer = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    integer,
    chance: (probability) => next() < probability,
    pick: (items) => items[integer(0, items.length - 1)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: next() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
}
