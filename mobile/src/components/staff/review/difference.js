/**
 * For each of two texts, the `[start, end]` of what lies between their common beginning and their common end.
 * No character is cut in half.
 */
export function differingSpans(before, after) {
  const [was, now] = [[...before], [...after]];
  const shorter = Math.min(was.length, now.length);
  let head = 0;
  while (head < shorter && was[head] === now[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && was.at(-1 - tail) === now.at(-1 - tail)) tail += 1;
  const offset = (characters, count) => characters.slice(0, count).join('').length;
  return [was, now].map((characters) => [offset(characters, head), offset(characters, characters.length - tail)]);
}
