/**
 * Everything on the device is stored under this name. A release that changes a stored shape raises it, and migrates
 * from the earlier names at launch.
 */
export const STORAGE_FORMAT = 'congress-1';

/** A value that tells the served page, which cannot wait for IndexedDB, that this device has a program. */
export const VISITED_KEY = 'visited';
