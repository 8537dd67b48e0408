import { NO_FILTERS, filterSessions } from '@congress/core/program/filters.js';
import { isOnMap } from '@congress/core/program/venue.js';
import { useMemo } from 'react';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { SessionList } from '../../components/program/SessionList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

/** The sessions of one room or one category. */
function Selection({ record, filter, actions }) {
  const { t, text } = useLocale();
  const program = useProgram();
  const sessions = useMemo(
    () => filterSessions(program, { ...NO_FILTERS, [filter]: [record?.id] }),
    [program, filter, record],
  );
  if (!record) return <NotFoundScreen />;
  return (
    <Screen title={text(record, 'name')} subtitle={t('program.count', { count: sessions.length })} actions={actions}>
      <SessionList
        sessions={sessions}
        ListEmptyComponent={<EmptyState icon="calendar-outline" title={t('details.noSessions')} />}
      />
    </Screen>
  );
}

export function RoomScreen({ route, navigation }) {
  const { t, text } = useLocale();
  const room = useProgram().room(route.params.id);
  const mapButton = isOnMap(room) && (
    <IconButton
      icon="map-outline"
      label={t('details.onMap', { room: text(room, 'name') })}
      onPress={() => navigation.push('FloorMap', { roomId: room.id })}
    />
  );
  return <Selection record={room} filter="roomIds" actions={mapButton} />;
}

export function CategoryScreen({ route }) {
  return <Selection record={useProgram().category(route.params.id)} filter="categoryIds" />;
}
