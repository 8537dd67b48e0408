import { floorName } from '@congress/core/program/venue.js';
import { useMemo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { RoomPicker } from './RoomPicker.js';
import { ZoomFrame } from './ZoomFrame.js';

/** One floor: its map, its rooms as buttons, and the way to what is in the selected room. */
export function FloorPlan({ floor, selected, onSelect }) {
  const { t, text, language } = useLocale();
  const program = useProgram();
  const rooms = useMemo(() => program.rooms.filter((room) => room.floorMapId === floor.id), [program, floor]);
  const names = { floor: floorName(floor, language), room: selected && text(selected, 'name') };
  return (
    <>
      <ZoomFrame
        url={floor.imageUrl}
        label={t(selected?.hotspot ? 'guide.mapWithRoom' : 'guide.map', names)}
        wholeLabel={t('guide.showAll')}
        {...{ rooms, selected, onSelect }}
      />
      {rooms.length > 0 && <RoomPicker {...{ rooms, selected, onSelect }} />}
    </>
  );
}
