/** Gives a function that runs tasks one at a time, in the order given. A failed task does not hold up the next. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
