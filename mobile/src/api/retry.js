const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** A crowded server did nothing with the call, and wants it again. */
export const isBusy = (error) => error.code === 'busy';

/**
 * Makes `call()` up to `tries` times, for as long as it fails with an error that `when` accepts.
 * `onWait()` runs before each pause, and `isWanted()` is asked after it.
 */
export async function withRetries(call, { when, tries = 30, onWait, isWanted = () => true }) {
  for (let made = 1; ; made += 1) {
    try {
      return await call();
    } catch (error) {
      if (!when(error) || made === tries) throw error;
      onWait?.();
      // Spread out, or a whole hall would come back in the same instant.
      await pause(((error.retryAfter || 1) + Math.random()) * 1000);
      if (!isWanted()) throw error;
    }
  }
}
