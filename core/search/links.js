// Each person's records in a segment, as one array: where each person's run starts, and then the runs of places.
import { NONE, withPlace } from './masks.js';

/** `peopleOfRecords` has, for each record, the places of its people. */
export function buildLinks(peopleOfRecords, personCount) {
  const runs = Array.from({ length: personCount }, () => []);
  peopleOfRecords.forEach((people, place) => people.forEach((person) => runs[person].push(place)));
  const starts = [personCount + 1];
  for (const run of runs) starts.push(starts[starts.length - 1] + run.length);
  return Int32Array.from([...starts, ...runs.flat()]);
}

/** The set of the segment's records in which any of these people takes part. */
export function recordsOf({ links, filter }, people) {
  let found = NONE;
  for (let n = 0; links && n < people.length; n += 1) {
    for (let at = links[people[n]]; at < links[people[n] + 1]; at += 1)
      found = withPlace(found, filter.blocks, links[at]);
  }
  return found;
}
