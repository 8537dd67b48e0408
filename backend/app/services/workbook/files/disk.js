import { readFile, stat } from 'node:fs/promises';
import { megabytes } from '../limits.js';
import { quote, Refusal } from '../report.js';

const CAUSES = {
  ENOENT: 'does not exist. Check the spelling of its name',
  ENOTDIR: 'does not exist. Check the spelling of its name',
  EACCES: 'may not be read by this user. Check its permissions',
  EBUSY: 'is locked by another program. Close it there',
};

/** Waits for a file operation, and words its failure for whoever named the file. */
export async function onDisk(name, operation) {
  try {
    return await operation;
  } catch (error) {
    throw new Refusal(`"${name}" ${CAUSES[error.code] ?? `cannot be read (${error.code}). Check its name`}.`);
  }
}

export async function readBounded(path, name, limit, remedy) {
  const info = await onDisk(name, stat(path));
  if (!info.isFile()) throw new Refusal(`${quote(name)} is not a file. Name a file.`);
  if (info.size > limit) {
    throw new Refusal(`${quote(name)} is ${megabytes(info.size)}, over the limit of ${megabytes(limit)}. ${remedy}`);
  }
  return onDisk(name, readFile(path));
}
