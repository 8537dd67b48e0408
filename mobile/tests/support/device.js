// What a phone keeps and reports, in place of the native modules. A test may have several devices, one in use at a time.

export const createDevice = () => ({
  values: new Map(),
  secrets: new Map(),
  files: new Map(),
  folders: new Set(),
  /** `answer` is what the user says when asked for `permission`. */
  notifications: { answer: 'granted', permission: undefined, scheduled: new Map(), shown: new Map() },
  language: 'en',
  url: null,
  /** Called as `(operation, name)` before each write. Throw from it for a full disk or a kill. */
  beforeWrite: () => {},
  networkListeners: new Set(),
  linkListeners: new Set(),
});

let inUse = createDevice();

export const device = () => inUse;

export const switchToDevice = (next) => (inUse = next);

export const asyncStorage = {
  getItem: async (key) => inUse.values.get(key) ?? null,
  getAllKeys: async () => [...inUse.values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, inUse.values.get(key) ?? null]),
  async setItem(key, text) {
    inUse.beforeWrite('setItem', key);
    inUse.values.set(key, text);
  },
  async removeItem(key) {
    inUse.beforeWrite('removeItem', key);
    inUse.values.delete(key);
  },
};

export const secureStore = {
  getItemAsync: async (key) => inUse.secrets.get(key) ?? null,
  async setItemAsync(key, text) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    inUse.beforeWrite('setSecret', key);
    inUse.secrets.set(key, text);
  },
  deleteItemAsync: async (key) => void inUse.secrets.delete(key),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    const { networkListeners } = inUse;
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  },
};

export const linking = {
  createURL: (path) => `congress://${path}`,
  getInitialURL: async () => inUse.url,
  addEventListener(_event, listener) {
    const { linkListeners } = inUse;
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  },
};
