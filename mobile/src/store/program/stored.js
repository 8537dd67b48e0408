import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { bundledEdition, loadBundledSnapshot } from '../../platform/bundledProgram.js';
import { readDocument, replaceDocument } from '../../platform/documents.js';

export const storeSnapshot = (snapshot) => replaceDocument('program', JSON.stringify(snapshot));

/** It was validated when it was downloaded. One that cannot be read counts as none, and is downloaded again. */
export async function readStoredSnapshot() {
  try {
    const snapshot = JSON.parse(await readDocument('program'));
    return snapshot.congress.id && snapshot.sessions.length ? snapshot : null;
  } catch {
    return null;
  }
}

/** The better of the stored and the bundled program, or null. */
export async function readDeviceSnapshot() {
  const stored = await readStoredSnapshot();
  return bundledEdition && supersedes(bundledEdition, stored && editionOf(stored)) ? loadBundledSnapshot() : stored;
}
