import { buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { programOpened } from '../../program/slice.js';
import { createStore } from '../../store.js';
import { loadWholeFolder } from '../folderThunks.js';

export const snapshotWith = (session, fields) =>
  buildSnapshot({
    sessions: [buildSession('s1', session), buildSession('s2')],
    talks: [buildTalk('t1', 's1'), buildTalk('t2', 's1')],
    ...fields,
  });

/** A launch of the app, or another browser tab: a new store over the same disk. */
export async function openStore(snapshot = snapshotWith()) {
  const store = createStore();
  store.dispatch(programOpened(snapshot));
  await store.dispatch(loadWholeFolder());
  return store;
}
