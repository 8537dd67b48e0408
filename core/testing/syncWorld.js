import { byKind, KINDS } from '../folder/records.js';
import { syncReplySchema, syncRequestSchema } from '../folder/schema.js';
import { runSync } from '../folder/syncDevice.js';
import { answerSync } from '../folder/syncServer.js';
import { createMemoryFolders } from './memoryFolderStore.js';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** One account's server and any number of devices, on a clock that the test moves. */
export function createSyncWorld() {
  let folders = createMemoryFolders();
  const world = {
    now: Date.parse('2027-07-17T00:00:00Z'),
    async answer(request) {
      const store = folders.open('congress');
      return overTheWire(await answerSync(store, syncRequestSchema.parse(overTheWire(request)), world.now));
    },
    send: async (request) => syncReplySchema.parse(await world.answer(request)),
    backup: () => folders.backup(),
    /** As when a data folder is copied back: nothing tells the server. */
    restore: (backup) => void (folders = createMemoryFolders(backup)),
    addDevice: (skew) => createDevice(world, skew),
  };
  return world;
}

/** A device that syncs through `world.send`, with a clock that is `skew` off `world.now`. */
export function createDevice(world, skew = 0) {
  const device = {
    folder: byKind(() => ({})),
    cursor: null,
    clock: () => (world.now += 1000) + skew,
    put: (kind, record) => (device.folder[kind][record.id] = record),
    live: (kind) => Object.values(device.folder[kind]).filter((record) => !record.deleted),
    texts: () =>
      device
        .live('notes')
        .map((note) => note.text)
        .sort(),
    update(change) {
      const records = change(device.folder);
      for (const kind of KINDS) records[kind].forEach((record) => device.put(kind, record));
    },
    sync: (send = world.send) =>
      runSync({
        cursor: device.cursor,
        saveCursor: (cursor) => (device.cursor = cursor),
        read: () => device.folder,
        update: device.update,
        send,
      }),
  };
  return device;
}
