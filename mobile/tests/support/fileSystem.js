// expo-file-system in memory. As on a phone, a missing file or folder throws, and so does a move onto an existing file.
import { Platform } from 'react-native';
import { device } from './device.js';

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

// Expo hands a text to Android as a C string, which ends at the first NUL.
const received = (content) =>
  Platform.OS === 'android' && typeof content === 'string' ? content.split('\0')[0] : content;

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  mustExist() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export class File extends Entry {
  get exists() {
    return device().files.has(this.uri);
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content) {
    new Directory(parentOf(this.uri)).mustExist();
    device().beforeWrite('write', this.uri);
    device().files.set(this.uri, received(content));
  }

  textSync() {
    this.mustExist();
    return device().files.get(this.uri);
  }

  async text() {
    return this.textSync();
  }

  async bytes() {
    return this.textSync();
  }

  moveSync(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    device().beforeWrite('move', this.uri);
    device().files.set(target.uri, this.textSync());
    device().files.delete(this.uri);
    this.uri = target.uri;
  }

  rename(name) {
    this.moveSync(new File(parentOf(this.uri), name));
  }

  delete() {
    this.mustExist();
    device().beforeWrite('delete', this.uri);
    device().files.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return device().folders.has(this.uri);
  }

  create() {
    device().folders.add(this.uri);
  }

  list() {
    this.mustExist();
    return [...device().files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }

  delete() {
    for (const file of this.list()) file.delete();
    device().folders.delete(this.uri);
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
