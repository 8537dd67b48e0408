/** Gives `(getState) => value`, with one value for each store. For work in flight, which is no state to draw. */
export function perStore(create) {
  const values = new WeakMap();
  return (getState) => values.get(getState) ?? values.set(getState, create()).get(getState);
}
