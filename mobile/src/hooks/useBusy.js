import { useState } from 'react';

/** `[busy, run]`: `run(task)` keeps `busy` true until the task's promise settles. */
export function useBusy() {
  const [busy, setBusy] = useState(false);
  async function run(task) {
    setBusy(true);
    try {
      await task();
    } finally {
      setBusy(false);
    }
  }
  return [busy, run];
}
