import { useCallback } from 'react';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { FloorPicker } from '../../components/guide/FloorPicker.js';
import { FloorPlan } from '../../components/guide/FloorPlan.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

/** The chosen room and the floor on show are in the route, so that a reload or a shared link shows the same. */
export function FloorMapScreen({ route, navigation }) {
  const { t } = useLocale();
  const program = useProgram();
  const { floorMaps } = program;
  const room = program.room(route.params?.roomId);
  const floorOf = (wanted) => floorMaps.find(({ id }) => id === wanted);
  const floor = floorOf(route.params?.floorId) ?? floorOf(room?.floorMapId) ?? floorMaps[0];
  const selectRoom = useCallback(({ id }) => navigation.replaceParams({ roomId: id }), [navigation]);
  const selectFloor = ({ id }) => navigation.setParams({ floorId: id });

  return (
    <Screen title={t('guide.floorMaps')}>
      {floor ? (
        <>
          <FloorPicker floors={floorMaps} shown={floor} room={room} onSelect={selectFloor} />
          <FloorPlan
            key={floor.id}
            floor={floor}
            selected={room?.floorMapId === floor.id ? room : undefined}
            onSelect={selectRoom}
          />
        </>
      ) : (
        <EmptyState icon="map-outline" title={t('guide.noMaps')} hint={t('guide.emptyHint')} />
      )}
    </Screen>
  );
}
