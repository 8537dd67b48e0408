import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/common/Screen.js';
import { Skeleton } from '../../components/common/Skeleton.js';
import { AbstractsNote } from '../../components/search/AbstractsNote.js';
import { FieldBar } from '../../components/search/FieldBar.js';
import { NoResults } from '../../components/search/NoResults.js';
import { RecentSearches } from '../../components/search/RecentSearches.js';
import { ResultList } from '../../components/search/ResultList.js';
import { SearchFilters } from '../../components/search/SearchFilters.js';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLinkedQuery } from '../../hooks/useLinkedQuery.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSearchFilters } from '../../hooks/useSearchFilters.js';
import { listen } from '../../store/listen.js';
import { rememberSearch, searchesForgotten } from '../../store/search/recent.js';

const DESTINATIONS = {
  session: ({ id }) => ['Session', { id }],
  talk: ({ id }, q) => ['Talk', { id, q }],
  person: ({ id }) => ['Person', { id }],
  affiliation: ({ nameJa, nameEn }) => ['Affiliation', { name: nameJa || nameEn }],
  room: ({ id }) => ['Room', { id }],
  category: ({ id }) => ['Category', { id }],
  exhibitor: ({ id }) => ['Exhibitor', { id }],
  guide: ({ id }) => ['Guide', { id }],
  notice: ({ id }) => ['Notices', { id }],
  note: ({ id }) => ['NoteEditor', { id }],
};

export function SearchScreen({ route, navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { query, fieldKey, type, fill } = useLinkedQuery(route, navigation);
  useEffect(() => dispatch(listen([searchesForgotten], () => fill(''))), [dispatch, fill]);
  const { filters, toggle, clear } = useSearchFilters();
  const { groups, context, advice, abstractsGap } = useSearch(query, filters);
  const isBlank = context.words.length === 0;
  const count = groups?.reduce((sum, group) => sum + group.count, 0);

  const open = useCallback(
    (resultType, record) => {
      Keyboard.dismiss();
      navigation.push(...DESTINATIONS[resultType](record, query.trim()));
      dispatch(rememberSearch(query));
    },
    [query, navigation, dispatch],
  );

  // Otherwise the chips scroll away with the results.
  const isFixed = !useIsCramped();
  const chips = <SearchFilters filters={filters} onToggle={toggle} />;

  return (
    <Screen
      title={t('shell.tabs.Search')}
      subtitle={isBlank ? t('search.scope') : groups ? t('search.found', { count }) : t('search.preparing')}
      back={false}
    >
      <FieldBar
        key={fieldKey}
        label={t('search.field')}
        defaultValue={query}
        onChangeText={type}
        onSubmitEditing={() => dispatch(rememberSearch(query))}
      />
      {isFixed && chips}
      {isBlank && <RecentSearches onChoose={fill} onBrowseNames={() => navigation.push('People')} />}
      {!isBlank && !groups && <Skeleton />}
      {!isBlank && groups && (
        <ResultList
          query={query}
          groups={groups}
          context={context}
          header={
            <>
              {!isFixed && chips}
              {abstractsGap && <AbstractsNote gap={abstractsGap} />}
            </>
          }
          empty={advice && <NoResults advice={advice} onSearch={fill} onClearFilters={clear} />}
          onOpen={open}
        />
      )}
    </Screen>
  );
}
