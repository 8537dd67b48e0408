import { indexNotes } from '@congress/core/search/programIndex.js';
import { inSlices } from '../../utils/inSlices.js';

let latest = null;

/** A load, as in indexes.js, for `selectNotes`. It is never stored, so that nothing of a folder outlasts a sign-out. */
export function noteIndexOf(notes) {
  if (latest?.notes !== notes) {
    const load = (latest = { notes });
    load.done = inSlices(indexNotes(notes), () => latest === load).then((index) => void (load.index = index));
  }
  return latest;
}
