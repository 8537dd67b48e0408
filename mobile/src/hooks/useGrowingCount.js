import { startTransition, useEffect, useState } from 'react';

const STEP = 20;

/** How many of `total` rows to draw: `first` for the first paint, and then more until all are there. */
export function useGrowingCount(total, first) {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return undefined;
    const timer = setTimeout(() => startTransition(() => setCount(count + STEP)), 50);
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}
