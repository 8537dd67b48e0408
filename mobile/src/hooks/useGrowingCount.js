import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../platform/afterPaint.js';
import { usePrinting } from './usePrinting.js';

const FIRST = 8;
const STEP = 20;

/** How many of a long page's `total` rows to draw: a screenful for the first paint, then more until all are there. */
export function useGrowingCount(total) {
  const [count, setCount] = useState(FIRST);
  useEffect(() => {
    if (count >= total) return undefined;
    return afterPaint(() => startTransition(() => setCount(count + STEP)));
  }, [count, total]);
  return usePrinting() ? total : count;
}
