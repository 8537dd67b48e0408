import { openProgram, perProgram } from '@congress/core/program/lookups.js';

const keep = perProgram(({ bytes }) => {
  const snapshot = JSON.parse(bytes);
  const made = new Map();
  return {
    snapshot,
    program: openProgram(snapshot),
    /** What `create()` gave for this `key`, unless one of the `inputs` has changed since. */
    make(key, inputs, create) {
      if (!made.get(key)?.inputs.every((input, index) => input === inputs[index]))
        made.set(key, { inputs, value: create() });
      return made.get(key).value;
    },
  };
});

/** A served program, opened. What is made from it lasts as long as its version. */
export const keptFor = ({ snapshot }) => keep(snapshot);
