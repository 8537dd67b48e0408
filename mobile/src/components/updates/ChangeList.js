import { useMemo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { ChangeCard, RenamedRoomCard } from './ChangeCard.js';
import { changeRows } from './changeRows.js';
import { UpdateSummary } from './UpdateSummary.js';

function GroupHeading({ group, kind, count }) {
  const { t } = useLocale();
  return (
    <Text heading weight="bold" className="pt-2">
      {`${t(`updates.groups.${kind}.${group}`)} (${count})`}
    </Text>
  );
}

const ROWS = { summary: UpdateSummary, heading: GroupHeading, entry: ChangeCard, room: RenamedRoomCard };

function renderRow({ item: { type, key, ...props } }) {
  const Row = ROWS[type];
  return (
    <View className={`px-3 pb-2 roomy:px-4 ${type === 'summary' ? 'pt-4' : ''}`}>
      <Row {...props} />
    </View>
  );
}

export function ChangeList({ updates }) {
  const { t } = useLocale();
  const rows = useMemo(() => changeRows(updates), [updates]);
  return (
    <List
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListEmptyComponent={
        <EmptyState icon="swap-horizontal-outline" title={t('updates.empty.title')} hint={t('updates.empty.hint')} />
      }
    />
  );
}
