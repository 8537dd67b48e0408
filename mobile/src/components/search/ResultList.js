import { resultRows } from '@congress/core/search/rows.js';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { ResultCard } from './ResultCard.js';

const NONE = [];
const kindOf = (row) => row.kind;
// In a browser any scroll would count as a drag, our own too, and take the focus out of the field.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

function ToggleButton({ label, onPress, className = '' }) {
  return (
    <Touchable onPress={onPress} className={`min-h-11 justify-center px-3 ${className}`}>
      <Text size="sm" weight="bold" tone="brand" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

const Heading = memo(function Heading({ type, count, isExpanded, onToggle }) {
  const { t } = useLocale();
  return (
    <View className="min-h-11 flex-row items-center bg-page pl-4 pr-1 roomy:pl-5">
      <Text heading size="sm" weight="bold" tone="soft" className="flex-1">
        {t('search.heading', { type: t(`search.type.${type}`), count })}
      </Text>
      {isExpanded && <ToggleButton label={t('search.showFewer')} onPress={() => onToggle(type)} />}
    </View>
  );
});

const More = memo(function More({ type, count, onToggle }) {
  const { t } = useLocale();
  return (
    <ToggleButton
      label={t(`search.showAll.${type}`, { count })}
      onPress={() => onToggle(type)}
      className="mx-3 mb-2 rounded bg-brand-tint roomy:mx-4"
    />
  );
});

/** A new `query` starts at the top with every group closed. Anything else, such as a new notice, keeps the place. */
export function ResultList({ query, groups, context, header, onOpen }) {
  const { t } = useLocale();
  const list = useRef(null);
  const [opened, setOpened] = useState({ query, types: NONE });
  const expanded = opened.query === query ? opened.types : NONE;
  const rows = useMemo(() => resultRows(groups, expanded), [groups, expanded]);

  const toggle = useCallback(
    (type) =>
      setOpened((last) => {
        const types = last.query === query ? last.types : NONE;
        return types.includes(type)
          ? { query, types: types.filter((other) => other !== type), closed: type }
          : { query, types: [...types, type] };
      }),
    [query],
  );

  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // Closing a group from far down would leave the list somewhere else.
  const shown = useRef(opened);
  useLayoutEffect(() => {
    if (shown.current === opened) return;
    shown.current = opened;
    const index = rows.findIndex((row) => row.type === opened.closed);
    if (index !== -1) list.current.scrollToIndex({ index, animated: false });
  }, [opened, rows]);

  const renderItem = ({ item }) => {
    if (item.kind === 'result') return <ResultCard type={item.type} id={item.id} context={context} onOpen={onOpen} />;
    const Row = item.kind === 'heading' ? Heading : More;
    return <Row type={item.type} count={item.count} isExpanded={item.isExpanded} onToggle={toggle} />;
  };

  return (
    <List
      ref={list}
      testID="results"
      data={rows}
      renderItem={renderItem}
      getItemType={kindOf}
      stickyHeaderIndices={
        expanded.length > 0 ? rows.flatMap((row, index) => (row.kind === 'heading' ? index : [])) : undefined
      }
      keyboardDismissMode={DISMISS_KEYBOARD}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" title={t('search.noResults')} hint={t('search.noResultsHint')} />}
    />
  );
}
