import { indexNotices } from '@congress/core/search/programIndex.js';
import { search } from '@congress/core/search/search.js';
import { finish } from '@congress/core/search/segment.js';
import { useEffect, useMemo, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { selectAbstracts, selectAbstractsRead, selectIsUnlocked } from '../store/abstracts/slice.js';
import { selectVisibleNotices } from '../store/notices/selectors.js';
import { abstractIndexOf, programIndexOf } from '../store/search/indexes.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** The index of a load from store/search/indexes.js, or undefined until it is ready. */
function useLoad(load) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const index = load?.index;
  useEffect(() => {
    if (!index) load?.done.then(redraw);
  }, [load, index]);
  return index;
}

export function useProgramIndex(wanted = true) {
  const program = useProgram();
  return useLoad(wanted ? programIndexOf(program) : null);
}

function selectAbstractsGap(state) {
  if (!selectIsUnlocked(state)) return 'locked';
  return selectAbstractsRead(state) && !selectAbstracts(state) ? 'missing' : 'preparing';
}

/**
 * The `groups` that a query finds, null while the index is on its way, and the `context` that their cards need.
 * `abstractsGap` says why abstracts were left out, if they were: 'locked', 'preparing' or 'missing'.
 */
export function useSearch(query) {
  const { language } = useLocale();
  const program = useProgram();
  const abstracts = useSelector(selectAbstracts);
  const notices = useSelector(selectVisibleNotices);
  const gap = useSelector(selectAbstractsGap);

  const programIndex = useProgramIndex();
  const abstractIndex = useLoad(abstracts && abstractIndexOf(program, abstracts));
  const noticeIndex = useMemo(() => finish(indexNotices(notices)), [notices]);

  const found = useMemo(() => {
    const { words, groups } = search({ ...programIndex, ...abstractIndex, ...noticeIndex }, query);
    const abstractOf = (id) => abstracts?.byTalk.get(id);
    return { groups: programIndex ? groups : null, context: { program, language, words, abstractOf, notices } };
  }, [query, programIndex, abstractIndex, noticeIndex, program, language, abstracts, notices]);

  const hasAbstracts = useMemo(() => program.talks.some((talk) => talk.hasAbstract), [program]);
  return { ...found, abstractsGap: hasAbstracts && !abstractIndex ? gap : null };
}
