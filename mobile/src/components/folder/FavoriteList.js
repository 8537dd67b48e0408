import { groupByDay, groupByTag } from '@congress/core/folder/views.js';
import { useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { unstar } from '../../store/folder/favorites.js';
import { selectFavoriteEntries, selectTagRecords } from '../../store/folder/selectors.js';
import { changeSetting, selectSetting } from '../../store/settings.js';
import { FolderCalendarActions } from '../calendar/FolderCalendarActions.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { FavoriteRow } from './FavoriteRow.js';
import { TagName } from './TagName.js';

const DOUBLE_TAP_MS = 700;

const GROUPINGS = { byTag: groupByTag, byTime: groupByDay };

const rowsOf = (groups) =>
  groups.flatMap((group) => [
    { key: group.key, group },
    ...group.entries.map((entry) => ({ key: `${group.key}/${entry.favorite.id}`, entry })),
  ]);

function GroupHeading({ group }) {
  const { t, day } = useLocale();
  const withoutTag = () => t(group.tag === null ? 'folder.untagged' : 'folder.removed');
  return (
    <View className="px-3 pb-2 pt-3 roomy:px-4">
      {group.tag ? (
        <TagName tag={group.tag} heading weight="bold" />
      ) : (
        <Text heading weight="bold">
          {group.day ? day(group.day) : withoutTag()}
        </Text>
      )}
    </View>
  );
}

/** The next row slides under the finger, so the second half of a double tap would remove that one too. */
function useRemoval() {
  const dispatch = useDispatch();
  const last = useRef(-Infinity);
  return ({ targetType, targetId }) => {
    if (performance.now() - last.current < DOUBLE_TAP_MS) return;
    last.current = performance.now();
    dispatch(unstar(targetType, targetId, { withUndo: true }));
  };
}

export function FavoriteList() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const entries = useSelector(selectFavoriteEntries);
  const tags = useSelector(selectTagRecords);
  const grouping = useSelector((state) => selectSetting(state, 'folderGrouping')) ?? 'byTag';
  const rows = useMemo(() => rowsOf(GROUPINGS[grouping](entries, tags)), [grouping, entries, tags]);
  const remove = useRemoval();
  const renderRow = ({ item: { group, entry } }) =>
    group ? (
      <GroupHeading group={group} />
    ) : (
      <View className="px-3 pb-2 roomy:px-4">
        <FavoriteRow favorite={entry.favorite} tags={entry.tags} onRemove={remove} />
      </View>
    );

  // Where the buttons would fill the first screen, or there is nothing to export, they come last.
  const actionsFirst = !useIsCramped() && rows.length > 0;
  const actions = (
    <View className="px-3 pt-3 roomy:px-4">
      <FolderCalendarActions />
    </View>
  );
  const header = (
    <>
      {actionsFirst && actions}
      {rows.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('folder.grouping')}
          className="flex-row flex-wrap gap-x-2 px-3 pt-2 roomy:px-4"
        >
          {Object.keys(GROUPINGS).map((name) => (
            <Pill
              key={name}
              role="radio"
              label={t(`folder.${name}`)}
              selected={name === grouping}
              onPress={() => dispatch(changeSetting('folderGrouping', name))}
            />
          ))}
        </View>
      )}
    </>
  );

  return (
    <List
      data={rows}
      rowHeight={160}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.group ? 'heading' : 'favorite')}
      ListHeaderComponent={header}
      ListFooterComponent={actionsFirst ? null : actions}
      ListEmptyComponent={
        <EmptyState icon="star-outline" title={t('folder.empty.title')} hint={t('folder.empty.hint')} />
      }
    />
  );
}
