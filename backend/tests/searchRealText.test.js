// Search is in core; this test is here because it reads a real workbook.
import { readFileSync } from 'node:fs';
import { nameGroups } from '@congress/core/people/nameIndex.js';
import { openProgram } from '@congress/core/program/lookups.js';
import { bruteForceSearch } from '@congress/core/testing/bruteForceSearch.js';
import { naiveFold, naiveLetters } from '@congress/core/testing/naiveText.js';
import { nameForms } from '@congress/core/testing/nameForms.js';
import { searchable } from '@congress/core/testing/searchable.js';
import { sharedData } from '@congress/core/testing/sharedData.js';
import { buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { matchRanges, queryWords } from '@congress/core/text/match.js';
import fc from 'fast-check';
import { readWorkbook } from '../app/services/workbook/readWorkbook.js';

const MEETING = sharedData('programs/nlp2025');
const CASE_REPORTS = sharedData('text/case-reports.jsonl');

function expectExactSearch(snapshot, abstracts, texts) {
  const { find } = searchable(snapshot, { abstracts });
  const expected = bruteForceSearch(snapshot, { abstracts });
  const piece = fc.tuple(fc.noBias(fc.nat()), fc.integer({ min: 1, max: 7 }));

  fc.assert(
    fc.property(fc.noBias(fc.constantFrom(...texts)), fc.array(piece, { minLength: 1, maxLength: 2 }), (text, cuts) => {
      const characters = text.match(/\P{M}\p{M}*/gu);
      const typed = cuts.map(([at, length]) => characters.slice(at % characters.length).slice(0, length));
      const query = typed.map((word) => word.join('')).join(' ');
      expect(find(query).sort()).toEqual(expected(query));

      for (const typedWord of queryWords(query).filter(({ spellings }) => spellings.length === 1)) {
        const word = typedWord.spellings[0].text;
        const marked = matchRanges(text, [typedWord]).map((range) => naiveLetters(text.slice(...range)).bare);
        expect(marked.length).toBeGreaterThan(0);
        // Neighbouring matches join, and a match may end inside a ligature or a sign such as ℃.
        for (const one of marked) expect(one.split(word).join('').length).toBeLessThan(Math.max(3, word.length));
      }
    }),
    { numRuns: 250 },
  );
}

/** The forms of a name for which the first person or talk is not theirs, nor that of someone with the same form. */
function misdirectedNames(snapshot, abstracts, step) {
  const { ask } = searchable(snapshot, { abstracts });
  const { talk } = openProgram(snapshot);
  const authorIds = new Set(snapshot.talks.flatMap((one) => one.authorIds));
  const forms = snapshot.people.flatMap((person) => nameForms(person).map((form) => ({ id: person.id, form })));
  const owners = new Map();
  for (const { id, form } of forms) owners.set(naiveFold(form), [...(owners.get(naiveFold(form)) ?? []), id]);
  return forms.filter(({ id, form }, n) => {
    if (n % step !== 0) return false;
    const { groups } = ask(form);
    const first = (type) => groups.find((group) => group.type === type)?.ids(1)[0];
    const isTheirs = (other) => owners.get(naiveFold(form)).includes(other);
    return !isTheirs(first('person')) || (authorIds.has(id) && !talk(first('talk'))?.authorIds.some(isTheirs));
  });
}

// Each person has dozens of forms. NAME_STEP=1 tries them all.
const NAME_STEP = Number(process.env.NAME_STEP ?? 17);

test('the sample: any form of a name gives that person and their talk first', () => {
  const snapshot = JSON.parse(
    readFileSync(new URL('../../mobile/assets/program/snapshot.json', import.meta.url), 'utf8'),
  );
  expect(misdirectedNames(snapshot, undefined, NAME_STEP)).toEqual([]);
});

(MEETING ? test : test.skip)('a real meeting: search agrees with brute force, and finds everyone', async () => {
  const { content, abstracts } = await readWorkbook(MEETING);
  const texts = [
    ...abstracts.map((abstract) => abstract.bodyJa),
    ...content.talks.map((talk) => `${talk.number} ${talk.titleJa}`),
    ...content.people.map((person) => person.nameJa),
  ];
  expectExactSearch(content, abstracts, texts);
  expect(misdirectedNames(content, abstracts, NAME_STEP)).toEqual([]);
  for (const language of ['ja', 'en']) {
    const listed = nameGroups(openProgram(content), language).flatMap((group) => group.people);
    expect(new Set(listed)).toEqual(new Set(content.people));
  }
});

(CASE_REPORTS ? test : test.skip)('real case reports: search agrees with brute force, and CT finds ＣＴ', () => {
  const lines = readFileSync(CASE_REPORTS, 'utf8').trim().split('\n');
  const abstracts = lines.map((line, n) => ({ talkId: `${n}`, bodyJa: JSON.parse(line).text, bodyEn: '' }));
  const snapshot = buildSnapshot({ talks: abstracts.map((a) => buildTalk(a.talkId, 's1', { hasAbstract: true })) });
  const bodies = abstracts.map((abstract) => abstract.bodyJa);
  expectExactSearch(snapshot, abstracts, bodies);

  const wide = abstracts.filter(({ bodyJa }) => bodyJa.includes('ＣＴ')).map(({ talkId }) => `talk:${talkId}`);
  expect(wide).toHaveLength(62);
  expect(searchable(snapshot, { abstracts }).find('CT')).toEqual(expect.arrayContaining(wide));
});
