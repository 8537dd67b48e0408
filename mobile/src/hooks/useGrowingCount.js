import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../platform/afterPaint.js';

const STEP = 20;

/** How many of `total` rows to draw: `first` for the first paint, and then more until all are there. */
export function useGrowingCount(total, first) {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return undefined;
    return afterPaint(() => startTransition(() => setCount(count + STEP)));
  }, [count, total]);
  return count;
}
