/** The device would not read or write, most often because it is full. */
export class StorageError extends Error {
  name = 'StorageError';
}

/** Gives `call` as a function that rejects with a StorageError, whatever the device's own storage threw. */
export const storageCall =
  (call) =>
  async (...args) => {
    try {
      return await call(...args);
    } catch (cause) {
      throw new StorageError(cause?.message, { cause });
    }
  };
