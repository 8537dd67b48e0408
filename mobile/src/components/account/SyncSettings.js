export const SyncSettings = () => null;
