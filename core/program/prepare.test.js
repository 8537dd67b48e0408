import { affiliationsOf } from '../people/affiliations.js';
import { nameGroups } from '../people/nameIndex.js';
import { buildPerson, buildSnapshot } from '../testing/snapshots.js';
import { openProgram } from './lookups.js';
import { preparePeople } from './prepare.js';

const people = [
  buildPerson('a', { nameJa: '山田 花', nameKana: 'やまだ はな', affiliation: '北大学' }),
  buildPerson('b', { nameJa: '青木 健', nameKana: 'あおき けん', affiliation: '南病院' }),
  buildPerson('c', { nameJa: '加藤 光', nameKana: 'かとう ひかる', affiliation: '北大学' }),
];
const open = () => openProgram(buildSnapshot({ people }));
const shown = (program) => [[...affiliationsOf(program).values()], nameGroups(program, 'ja')];

test('screens get the same look-ups at whatever point the preparing has reached', () => {
  const { length } = [...preparePeople(open(), 'ja')];
  expect(length).toBeGreaterThan(people.length);
  for (let taken = 0; taken <= length; taken += 1) {
    const program = open();
    const steps = preparePeople(program, 'ja');
    for (let step = 0; step < taken; step += 1) steps.next();
    expect(shown(program)).toEqual(shown(open()));
    Array.from(steps);
    expect(shown(program)).toEqual(shown(open()));
  }
});
