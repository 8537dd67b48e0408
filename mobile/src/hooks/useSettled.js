import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../platform/afterPaint.js';

/** False for the first frame, and the first with another `subject`, which need only draw what shows. */
export function useSettled(subject = null) {
  const [painted, setPainted] = useState(undefined);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(subject))), [subject]);
  return painted === subject;
}
