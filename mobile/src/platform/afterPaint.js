/** Calls `work` once the coming frame has been painted. Returns a function that cancels it. */
export function afterPaint(work) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
