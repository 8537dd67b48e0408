import { isUpdated } from '@congress/core/folder/targets.js';
import { groupByTag, tagsOf } from '@congress/core/folder/views.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { selectTagRecords } from '../../store/folder/selectors.js';
import { Badge } from '../common/Badge.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { TargetRow } from '../program/TargetRow.js';
import { RemovedFavorite } from './RemovedFavorite.js';
import { TagName } from './TagName.js';

const rowsOf = (groups) =>
  groups.flatMap((group) => [
    { key: group.key, group },
    ...group.items.map((item) => ({ key: `${group.key}/${item.favorite.id}`, item })),
  ]);

function TagHeading({ tag }) {
  const { t } = useLocale();
  return tag ? (
    <TagName tag={tag} heading weight="bold" />
  ) : (
    <Text heading weight="bold">
      {t('folder.untagged')}
    </Text>
  );
}

function TaggedRow({ item: { favorite, slot, state }, tags }) {
  const { t } = useLocale();
  const updated = isUpdated(useProgram(), favorite);
  const warnings = [state === 'clash' && t('day.clash'), updated && t('folder.updated')].filter(Boolean);
  return (
    <TargetRow target={slot} extraLabel={warnings.join(', ')}>
      {warnings.length + tags.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {warnings.map((label) => (
            <Badge key={label} tone="warning" label={label} />
          ))}
          {tags.map((tag) => (
            <TagName key={tag.id} tag={tag} size="sm" tone="soft" />
          ))}
        </View>
      )}
    </TargetRow>
  );
}

/** The items of planDay under their tags. Other props go to the List. */
export function TaggedList({ items, onRemove, ...props }) {
  const tags = useSelector(selectTagRecords);
  const rows = useMemo(() => rowsOf(groupByTag(items, tags)), [items, tags]);
  function draw({ group, item }) {
    if (group) return <TagHeading tag={group.tag} />;
    if (!item.slot) return <RemovedFavorite favorite={item.favorite} onRemove={onRemove} />;
    return <TaggedRow item={item} tags={tagsOf(item.favorite, tags)} />;
  }
  return (
    <List
      data={rows}
      rowHeight={160}
      renderItem={({ item: row }) => (
        <View className={`px-3 pb-2 roomy:px-4 ${row.group ? 'pt-3' : ''}`}>{draw(row)}</View>
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.group ? 'heading' : 'favorite')}
      {...props}
    />
  );
}
