import { Suspense, useMemo } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Hotspots } from './Hotspots.js';
import { LateMap } from './LateMap';
import { ProgramImage } from './ProgramImage.js';
import { RoomPicker } from './RoomPicker.js';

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
        <RoomPicker rooms={rooms} selected={selected} onSelect={onSelect} onOpenSessions={onOpenSessions} />
      )}
    </>
  );
}
