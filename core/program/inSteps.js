import { finish } from '../search/segment.js';
import { perProgram } from './lookups.js';

/**
 * As `perProgram`, for a generator. The function that it gives has a `prepare(program)`, which does the same work
 * pausing often. Either goes on from wherever the other was left.
 */
export function perProgramInSteps(generate) {
  const workOf = perProgram((program) => ({ steps: generate(program), result: undefined }));
  function* prepare(program) {
    const work = workOf(program);
    while (!work.result) {
      work.result = work.steps.next().value;
      yield;
    }
    return work.result;
  }
  return Object.assign((program) => workOf(program).result ?? finish(prepare(program)), { prepare });
}
