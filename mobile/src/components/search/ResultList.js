import { resultRows } from '@congress/core/search/rows.js';
import { memo, useCallback, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { PreviewList } from './PreviewList.js';
import { ResultCard } from './ResultCard.js';

// In a browser any scroll would count as a drag, our own too, and take the focus out of the field.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

function ToggleButton({ label, onPress, className = '' }) {
  return (
    <Touchable onPress={onPress} className={`min-h-11 max-w-full justify-center px-3 ${className}`}>
      <Text size="sm" weight="bold" tone="brand" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

const Heading = memo(function Heading({ type, isRest, count, isExpanded, onToggle }) {
  const { t } = useLocale();
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center bg-page pl-4 pr-1 roomy:pl-5">
      <Text heading size="sm" weight="bold" tone="soft" className="max-w-full grow">
        {t(isRest ? 'search.restHeading' : 'search.heading', { type: t(`search.type.${type}`), count })}
      </Text>
      {isExpanded && <ToggleButton label={t('search.showFewer')} onPress={onToggle} />}
    </View>
  );
});

const More = memo(function More({ group, type, count, onToggle }) {
  const { t } = useLocale();
  return (
    <ToggleButton
      label={t(`search.showAll.${type}`, { count })}
      onPress={() => onToggle(group)}
      className="mx-3 mb-2 rounded bg-brand-tint roomy:mx-4"
    />
  );
});

/**
 * A new `query` starts at the top with one preview of each group. One group at a time can be opened in full.
 * Anything else, such as a new notice, keeps the place.
 */
export function ResultList({ query, groups, context, header, empty, onOpen }) {
  const [opened, setOpened] = useState(null);
  const expanded = opened?.query === query ? opened.group : null;
  const rows = useMemo(() => resultRows(groups, expanded), [groups, expanded]);
  const expand = useCallback((group) => setOpened({ query, group }), [query]);
  const collapse = useCallback(() => setOpened(null), []);

  const renderRow = (row) => {
    if (row.kind === 'result') return <ResultCard type={row.type} id={row.id} context={context} onOpen={onOpen} />;
    if (row.kind === 'more') return <More group={row.group} type={row.type} count={row.count} onToggle={expand} />;
    return (
      <Heading type={row.type} isRest={row.isRest} count={row.count} isExpanded={row.isExpanded} onToggle={collapse} />
    );
  };

  if (rows[0]?.isExpanded) {
    return (
      <View className="flex-1">
        <View className="w-full max-w-reading self-center">{renderRow(rows[0])}</View>
        <List
          data={rows.slice(1)}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) => renderRow(item)}
          keyboardDismissMode={DISMISS_KEYBOARD}
          ListFooterComponent={header}
        />
      </View>
    );
  }
  return (
    <PreviewList query={query} rows={rows} renderRow={renderRow} keyboardDismissMode={DISMISS_KEYBOARD}>
      {header}
      {rows.length === 0 && empty}
    </PreviewList>
  );
}
