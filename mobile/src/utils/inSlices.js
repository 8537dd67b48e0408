// Short enough that typing stays smooth meanwhile.
const SLICE_MS = 24;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** Runs a generator to its end a little at a time, and gives its result, or null once `isWanted()` turns false. */
export async function inSlices(steps, isWanted) {
  for (; isWanted(); await nextTurn()) {
    const deadline = Date.now() + SLICE_MS;
    do {
      const { done, value } = steps.next();
      if (done) return value;
    } while (Date.now() < deadline);
  }
  return null;
}
