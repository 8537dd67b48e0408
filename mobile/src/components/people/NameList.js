import { nameGroups, nameRows } from '@congress/core/people/nameIndex.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { groupLabels } from './groupLabels.js';
import { JumpBar } from './JumpBar.js';
import { NameRow } from './NameRow.js';

// A list this short is quicker to scroll than to jump in.
const MIN_ROWS_TO_JUMP = 12;
const NO_MARKS = { words: [] };
const keyOf = (row) => (row.person ? `person ${row.person.id}` : `heading ${row.group}`);
const kindOf = (row) => (row.person ? 'person' : 'heading');

const Heading = memo(function Heading({ group }) {
  const { t } = useLocale();
  return (
    <View className="bg-sunken px-4 py-1.5">
      <Text heading size="sm" weight="bold" tone="brand">
        {groupLabels(group, t).full}
      </Text>
    </View>
  );
});

/** People in index order. `only`, if given, is the set of ids to list, and `marks` is from `searchPeople` for the `filter`. */
export function NameList({ filter, only, marks = NO_MARKS }) {
  const { t, language } = useLocale();
  const program = useProgram();
  const navigation = useNavigation();
  const list = useRef(null);
  const { rows, starts } = useMemo(() => nameRows(nameGroups(program, language), only), [program, language, only]);
  const context = useMemo(() => ({ program, language, ...marks }), [program, language, marks]);
  const open = useCallback((id) => navigation.push('Person', { id }), [navigation]);

  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <>
      {starts.size > 1 && rows.length >= MIN_ROWS_TO_JUMP && (
        <JumpBar
          groups={[...starts.keys()]}
          onJump={(group) => list.current.scrollToIndex({ index: starts.get(group), animated: false })}
        />
      )}
      <List
        ref={list}
        testID="names"
        data={rows}
        subject={filter}
        keyExtractor={keyOf}
        rowHeight={80}
        getItemType={kindOf}
        renderItem={({ item }) =>
          item.person ? <NameRow id={item.person.id} context={context} onOpen={open} /> : <Heading group={item.group} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t('people.none')}
            hint={marks.words.length > 0 && t('search.noResultsHint')}
          />
        }
      />
    </>
  );
}
