import { adviceFor } from '@congress/core/search/advice.js';
import { narrowing } from '@congress/core/search/narrowing.js';
import { indexNotices } from '@congress/core/search/programIndex.js';
import { search } from '@congress/core/search/search.js';
import { finish } from '@congress/core/search/segment.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer } from 'react';
import { useSelector } from 'react-redux';
import {
  selectAbstracts,
  selectAbstractsAreStale,
  selectAbstractsRead,
  selectIsUnlocked,
} from '../store/abstracts/slice.js';
import { selectNotes } from '../store/folder/selectors.js';
import { selectVisibleNotices } from '../store/notices/selectors.js';
import { abstractIndexOf, programIndexOf } from '../store/search/indexes.js';
import { noteIndexOf } from '../store/search/noteIndex.js';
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
 * The `groups` that a query finds within Program's kind of `filters`, null while the index is on its way, the `context`
 * that their cards need, and `advice` if there are none. `abstractsGap` says what of the abstracts was not searched, if
 * anything: they are 'locked', 'preparing', 'missing' or 'stale'.
 */
export function useSearch(query, filters) {
  const { language } = useLocale();
  const program = useProgram();
  const abstracts = useSelector(selectAbstracts);
  const notices = useSelector(selectVisibleNotices);
  const notes = useSelector(selectNotes);
  const gap = useSelector(selectAbstractsGap);
  const areStale = useSelector(selectAbstractsAreStale);

  const programIndex = useProgramIndex();
  const abstractIndex = useLoad(abstracts && abstractIndexOf(program, abstracts));
  const noticeIndex = useMemo(() => finish(indexNotices(notices)), [notices]);
  // A note changes with every few keys while it is typed, and this screen is then covered.
  const noteIndex = useLoad(useIsFocused() && notes.length > 0 ? noteIndexOf(notes) : null);
  const options = useMemo(() => ({ terms: program.terms, within: narrowing(program, filters) }), [program, filters]);

  const found = useMemo(() => {
    const segments = { ...programIndex, ...abstractIndex, ...noticeIndex, ...noteIndex };
    const { groups, ...marks } = search(segments, query, options);
    const abstractOf = (id) => abstracts?.byTalk.get(id);
    return {
      groups: programIndex ? groups : null,
      advice: programIndex && groups.length === 0 ? adviceFor(segments, query, options) : null,
      context: { program, language, ...marks, abstractOf, notices, notes },
    };
  }, [
    query,
    options,
    programIndex,
    abstractIndex,
    noticeIndex,
    noteIndex,
    program,
    language,
    abstracts,
    notices,
    notes,
  ]);

  const hasAbstracts = useMemo(() => program.talks.some((talk) => talk.hasAbstract), [program]);
  if (!hasAbstracts) return { ...found, abstractsGap: null };
  return { ...found, abstractsGap: !abstractIndex ? gap : areStale ? 'stale' : null };
}
