import { searchPeople } from '@congress/core/search/search.js';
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
  const found = useMemo(() => searchPeople(index ?? {}, filter), [index, filter]);
  const isFiltered = found.words.length > 0;
  const only = isFiltered && index ? found.ids : null;

  return (
    <Screen title={t('people.title')} subtitle={t('search.people', { count: only?.size ?? people.length })}>
      <FieldBar label={t('people.filter')} onChangeText={setFilter} />
      {isFiltered && !index ? (
        <Skeleton />
      ) : (
        <NameList filter={filter} only={only} marks={isFiltered ? found : undefined} />
      )}
    </Screen>
  );
}
