import { useCallback } from 'react';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollView, View } from '../../components/common/views.js';
import { FloorPlan } from '../../components/guide/FloorPlan.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

/** The room or floor on show is in the route, so that a reload or a shared link shows the same. */
export function FloorMapScreen({ route, navigation }) {
  const { t } = useLocale();
  const program = useProgram();
  const { floorMaps } = program;
  const room = program.room(route.params?.roomId);
  const selected = room?.floorMapId ? room : undefined;
  const floor = floorMaps.find(({ id }) => id === (selected?.floorMapId ?? route.params?.floorId)) ?? floorMaps[0];
  const selectRoom = useCallback(({ id }) => navigation.replaceParams({ roomId: id }), [navigation]);

  return (
    <Screen title={t('guide.floorMaps')}>
      {floor ? (
        <>
          <View role="radiogroup" aria-label={t('guide.floors')} className="items-center">
            <ScrollView horizontal className="max-w-full" contentContainerClassName="gap-2 px-4 py-1">
              {floorMaps.map(({ id, floorLabel }) => (
                <Pill
                  role="radio"
                  key={id}
                  label={floorLabel}
                  selected={id === floor.id}
                  onPress={() => navigation.replaceParams({ floorId: id })}
                />
              ))}
            </ScrollView>
          </View>
          <FloorPlan
            key={floor.id}
            floor={floor}
            selected={selected}
            onSelect={selectRoom}
            onOpenSessions={() => navigation.push('Room', { id: selected.id })}
          />
        </>
      ) : (
        <EmptyState icon="map-outline" title={t('guide.noMaps')} hint={t('guide.emptyHint')} />
      )}
    </Screen>
  );
}
