import { useMemo } from 'react';
import { EmptyState } from '../../components/common/EmptyState.js';
import { List } from '../../components/common/List.js';
import { Screen } from '../../components/common/Screen.js';
import { View } from '../../components/common/views.js';
import { ExhibitorRow } from '../../components/exhibitors/ExhibitorRow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

const renderRow = ({ item }) => <ExhibitorRow exhibitor={item} />;

/** All exhibitors in the workbook's order or, coming from the map, those in the hall of `roomId`. */
export function ExhibitorsScreen({ route }) {
  const { t, text } = useLocale();
  const program = useProgram();
  const room = program.room(route.params?.roomId);
  const exhibitors = useMemo(
    () => program.exhibitors.filter(({ roomId }) => !room || roomId === room.id),
    [program, room],
  );
  return (
    <Screen title={t('exhibitors.title')} subtitle={room && text(room, 'name')}>
      <List
        data={exhibitors}
        rowHeight={88}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<View className="pt-3" />}
        ListEmptyComponent={
          <EmptyState icon="storefront-outline" title={t('exhibitors.empty')} hint={t('guide.emptyHint')} />
        }
      />
    </Screen>
  );
}
