import { Suspense, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Button } from '../common/Button.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';
import { Hotspots } from './Hotspots.js';
import { LateMap } from './LateMap';
import { ProgramImage } from './ProgramImage.js';

/** One floor: its map, its rooms as buttons, and the way to the selected room's sessions. */
export function FloorPlan({ floor, selected, onSelect, onOpenSessions }) {
  const { t, text } = useLocale();
  const program = useProgram();
  const rooms = useMemo(() => program.rooms.filter((room) => room.floorMapId === floor.id), [program, floor]);
  const names = { floor: floor.floorLabel, room: selected && text(selected, 'name') };

  return (
    <>
      <Suspense fallback={<View className="flex-1 bg-sunken" />}>
        <LateMap
          imageSize={program.imageSizes[floor.imageUrl]}
          label={t(selected?.hotspot ? 'guide.mapWithRoom' : 'guide.map', names)}
          rooms={rooms}
          selected={selected}
          onSelect={onSelect}
        >
          {(size) => (
            <>
              <ProgramImage url={floor.imageUrl} />
              <Hotspots rooms={rooms} selected={selected} size={size} />
            </>
          )}
        </LateMap>
      </Suspense>
      {rooms.length > 0 && (
        <View className="border-t border-line bg-surface" style={{ maxHeight: '45%' }}>
          <View className="w-full max-w-reading shrink gap-2 self-center px-4 py-3">
            <ScrollView>
              <View
                role="radiogroup"
                aria-label={t('guide.rooms')}
                className="flex-row flex-wrap justify-center gap-x-2"
              >
                {rooms.map((room) => (
                  <Pill
                    role="radio"
                    key={room.id}
                    label={text(room, 'name')}
                    selected={room === selected}
                    onPress={() => onSelect(room)}
                  />
                ))}
              </View>
            </ScrollView>
            <View className="min-h-11 justify-center">
              {selected ? (
                <Button icon="list" label={t('guide.roomSessions', names)} onPress={onOpenSessions} />
              ) : (
                <Text size="sm" tone="soft" className="text-center">
                  {t('guide.chooseRoom')}
                </Text>
              )}
            </View>
          </View>
        </View>
      )}
    </>
  );
}
