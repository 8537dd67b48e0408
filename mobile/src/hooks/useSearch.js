import { adviceFor } from '@congress/core/search/advice.js';
import { narrowing } from '@congress/core/search/narrowing.js';
import { indexNotices } from '@congress/core/search/programIndex.js';
import { search } from '@congress/core/search/search.js';
import { finish } from '@congress/core/search/segment.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectAbstracts,
  selectAbstractsStayStale,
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

/** The last `value` that was not undefined. */
function useLatest(value) {
  const [latest, setLatest] = useState(value);
  if (value !== undefined && value !== latest) setLatest(value);
  return value ?? latest;
}

/** After an update it is the earlier program's, until the new one is ready. */
export function useProgramIndex(wanted = true) {
  const program = useProgram();
  return useLatest(useLoad(wanted ? programIndexOf(program) : null));
}

/** The program and the abstracts with their indexes. After an update the earlier ones stay until all is ready again. */
function useIndexed() {
  const program = useProgram();
  const abstracts = useSelector(selectAbstracts);
  const programIndex = useLoad(programIndexOf(program));
  const abstractIndex = useLoad(abstracts && abstractIndexOf(program, abstracts));
  const current = useMemo(
    () => ({ program, abstracts, programIndex, abstractIndex }),
    [program, abstracts, programIndex, abstractIndex],
  );
  const ready = useLatest(programIndex && (!abstracts || abstractIndex) ? current : undefined);
  // Locking takes the abstracts away at once.
  return ready && Boolean(ready.abstracts) === Boolean(abstracts) ? ready : current;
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
  const { program, abstracts, programIndex, abstractIndex } = useIndexed();
  const notices = useSelector(selectVisibleNotices);
  const notes = useSelector(selectNotes);
  const gap = useSelector(selectAbstractsGap);
  const areStale = useSelector(selectAbstractsStayStale);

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
