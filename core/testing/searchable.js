import { NO_FILTERS } from '../program/filters.js';
import { openProgram } from '../program/lookups.js';
import { resultCard } from '../search/cards.js';
import { narrowing } from '../search/narrowing.js';
import { packIndex, unpackIndex } from '../search/packing.js';
import { indexAbstracts, indexNotices, indexProgram } from '../search/programIndex.js';
import { search } from '../search/search.js';
import { finish } from '../search/segment.js';

const throughStorage = (steps) => unpackIndex(packIndex(finish(steps)));

/** Search over a snapshot, put together as the app does it. Without `abstracts` they count as locked. */
export function searchable(snapshot, { abstracts, notices } = {}) {
  const program = openProgram(snapshot);
  const byTalk = new Map(abstracts?.map((abstract) => [abstract.talkId, abstract]));
  const abstractOf = (id) => byTalk.get(id);
  const segments = {
    ...throughStorage(indexProgram(program)),
    ...(abstracts && throughStorage(indexAbstracts(program, abstractOf))),
    ...(notices && finish(indexNotices(notices))),
  };
  const ask = (query, filters = NO_FILTERS) =>
    search(segments, query, { terms: program.terms, within: narrowing(program, filters) });
  const results = (query, filters) => {
    const { groups, ...marks } = ask(query, filters);
    return groups.flatMap(({ type, ids }) => ids().map((id) => ({ type, id, marks })));
  };
  return {
    segments,
    ask,
    /** 'type:id' of each result, in the order shown. */
    find: (query, filters) => results(query, filters).map(({ type, id }) => `${type}:${id}`),
    cards: (query, language = 'ja', limit = Infinity) =>
      results(query)
        .slice(0, limit)
        .map(({ type, id, marks }) => resultCard(type, id, { program, language, ...marks, abstractOf, notices })),
  };
}

/** Runs as text, with each hit in 【】. */
export const bracketed = (runs) =>
  runs
    .map((run) => (run.hit ? `【${run.text}】` : run.text))
    .join('')
    .replace(/】【/g, '');
