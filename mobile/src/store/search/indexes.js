// Indexes hang on the objects they were made from, not in the store: they go when an update or a lock drops those.
import { editionOf } from '@congress/core/program/edition.js';
import { perProgram } from '@congress/core/program/lookups.js';
import { indexAbstracts, indexProgram } from '@congress/core/search/programIndex.js';
import { removeIndex } from '../../platform/searchCache.js';
import { inSlices } from '../../utils/inSlices.js';
import { loadIndex } from './indexCache.js';

/** A load has a promise that it is `done`, and from then on its `index`. */
function track(promise) {
  const load = { done: promise.then((index) => void (load.index = index)) };
  return load;
}

// The indexes of a draft that staff look through stay in memory, apart from the device's own.
export const programIndexOf = perProgram((program) => {
  const steps = indexProgram(program);
  const editions = [editionOf(program), program.partial];
  return track(program.draft ? inSlices(steps, () => true) : loadIndex({ name: 'program', editions, steps }));
});

const ofDraft = perProgram(() => ({}));

let abstractLoad = null;

/** `abstracts` is from `selectAbstracts`. Only the latest pair is kept, and a build for an earlier one stops. */
export function abstractIndexOf(program, abstracts) {
  const stepsFrom = (earlier) => indexAbstracts(program, (id) => abstracts.byTalk.get(id), earlier);
  if (program.draft) return (ofDraft(program).load ??= track(inSlices(stepsFrom(null), () => true)));
  if (abstractLoad?.program !== program || abstractLoad.abstracts !== abstracts) {
    const mine = (abstractLoad = { program, abstracts });
    const request = {
      name: 'abstracts',
      editions: [editionOf(program), abstracts.edition],
      stepsFrom,
      isWanted: () => abstractLoad === mine,
    };
    mine.load = track(programIndexOf(program).done.then(() => loadIndex(request)));
  }
  return abstractLoad.load;
}

/** Removes all that search made from the abstracts, in memory and on the device. */
export function eraseAbstractIndex() {
  abstractLoad = null;
  return removeIndex('abstracts');
}
