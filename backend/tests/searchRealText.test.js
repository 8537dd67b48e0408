// Search is in core; this test is here because it reads a real workbook.
import { readFileSync } from 'node:fs';
import { nameGroups } from '@congress/core/people/nameIndex.js';
import { openProgram } from '@congress/core/program/lookups.js';
import { bruteForceSearch, naiveFold } from '@congress/core/testing/bruteForceSearch.js';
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

      for (const word of queryWords(query)) {
        const marked = matchRanges(text, [word]).map((range) => naiveFold(text.slice(...range)));
        expect(marked.length).toBeGreaterThan(0);
        // Neighbouring matches join, and a match may end inside a ligature or a sign such as ℃.
        for (const one of marked) expect(one.split(word).join('').length).toBeLessThan(Math.max(3, word.length));
      }
    }),
    { numRuns: 250 },
  );
}

(MEETING ? test : test.skip)('a real meeting: search agrees with brute force, and nobody is left out', async () => {
  const { content, abstracts } = await readWorkbook(MEETING);
  const texts = [
    ...abstracts.map((abstract) => abstract.bodyJa),
    ...content.talks.map((talk) => `${talk.number} ${talk.titleJa}`),
    ...content.people.map((person) => person.nameJa),
  ];
  expectExactSearch(content, abstracts, texts);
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
