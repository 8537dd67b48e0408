import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../platform/afterPaint.js';

/** False for the first frame, which need only draw what shows. */
export function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setSettled(true))), []);
  return settled;
}
