import { searchPeople } from '@congress/core/search/search.js';
import { queryWords } from '@congress/core/text/match.js';
import { useMemo, useState } from 'react';
import { Screen } from '../../components/common/Screen.js';
import { Skeleton } from '../../components/common/Skeleton.js';
import { NameList } from '../../components/people/NameList.js';
import { FieldBar } from '../../components/search/FieldBar.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useProgramIndex } from '../../hooks/useSearch.js';

export function NameIndexScreen() {
  const { t } = useLocale();
  const { people } = useProgram();
  const [filter, setFilter] = useState('');
  // The plain list needs no index, and preparing one would hold up its first paint.
  const index = useProgramIndex(filter !== '');
  const words = useMemo(() => queryWords(filter), [filter]);
  const only = useMemo(() => (index && words.length > 0 ? new Set(searchPeople(index, words)) : null), [index, words]);

  return (
    <Screen title={t('people.title')} subtitle={t('search.people', { count: only?.size ?? people.length })}>
      <FieldBar label={t('people.filter')} onChangeText={setFilter} />
      {words.length > 0 && !index ? <Skeleton /> : <NameList only={only} words={words} />}
    </Screen>
  );
}
