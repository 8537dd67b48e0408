import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { isEarlierFormat, upgradeProgram } from '@congress/core/program/upgrade.js';
import { bundledEdition, loadBundledSnapshot } from '../../platform/bundledProgram.js';
import { readDocument, replaceDocument } from '../../platform/documents.js';

export const storeSnapshotText = (text) => replaceDocument('program', text);

export const storeSnapshot = (snapshot) => storeSnapshotText(JSON.stringify(snapshot));

/** An earlier release dropped the fields that it did not know, so its copy is `partial` until it is downloaded again. */
const upgrade = (snapshot) => (isEarlierFormat(snapshot) ? { ...upgradeProgram(snapshot), partial: true } : snapshot);

/** Whether the `edition` is worth taking in place of the device's `snapshot`. */
export function improvesOn(edition, snapshot) {
  const held = snapshot && editionOf(snapshot);
  return supersedes(edition, held) || (Boolean(snapshot.partial) && !supersedes(held, edition));
}

/** It was validated when it was downloaded. One that cannot be read counts as none, and is downloaded again. */
export async function readStoredSnapshot() {
  try {
    const snapshot = JSON.parse(await readDocument('program'));
    return snapshot.congress.id && snapshot.sessions.length ? upgrade(snapshot) : null;
  } catch {
    return null;
  }
}

/** The better of the stored and the bundled program, or null. */
export async function readDeviceSnapshot() {
  const stored = await readStoredSnapshot();
  return bundledEdition && improvesOn(bundledEdition, stored) ? upgrade(loadBundledSnapshot()) : stored;
}
