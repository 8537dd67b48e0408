import { flushSync } from 'react-dom';

/** Tells `listener` when printing starts and ends. What it changes is drawn at once, since the browser will not wait. */
export function watchPrinting(listener) {
  const tell = (printing) => flushSync(() => listener(printing));
  const listening = new AbortController();
  const options = { signal: listening.signal };
  addEventListener('beforeprint', () => tell(true), options);
  addEventListener('afterprint', () => tell(false), options);
  matchMedia('print').addEventListener('change', ({ matches }) => tell(matches), options);
  return () => listening.abort();
}
