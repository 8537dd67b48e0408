import { useMemo, useState } from 'react';
import { useImageSource } from '../../hooks/useImageSource.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { View } from '../common/views.js';
import { Hotspots } from './Hotspots.js';
import { LateMap } from './LateMap.js';
import { stageFor } from './mapView.js';
import { CONTROLS_HEIGHT } from './MapWindow.js';
import { ProgramImage } from './ProgramImage.js';
import { RoomPicker } from './RoomPicker.js';

/** Null until `onLayout` has measured the space for the map. */
function useStage(imageSize) {
  const [frame, setFrame] = useState(null);
  function onLayout({ nativeEvent: { layout } }) {
    const [width, height] = [layout.width, layout.height - CONTROLS_HEIGHT];
    // A screen that another one covers measures zero in a browser. Its zoom must be there on return.
    if (width > 0 && height > 0 && (width !== frame?.width || height !== frame?.height)) setFrame({ width, height });
  }
  return [useMemo(() => frame && stageFor(frame, imageSize), [frame, imageSize]), onLayout];
}

/** One floor: its map, its rooms as buttons, and the way to the selected room's sessions. */
export function FloorPlan({ floor, selected, onSelect, onOpenSessions }) {
  const { t, text } = useLocale();
  const program = useProgram();
  const rooms = useMemo(() => program.rooms.filter((room) => room.floorMapId === floor.id), [program, floor]);
  const source = useImageSource(floor.imageUrl);
  const imageSize = program.imageSizes[floor.imageUrl];
  const [stage, onLayout] = useStage(imageSize);
  const names = { floor: floor.floorLabel, room: selected && text(selected, 'name') };

  return (
    <>
      <View testID="map-frame" className="min-h-32 flex-1 bg-sunken" onLayout={onLayout}>
        {stage && source && (
          <LateMap
            stage={stage}
            label={t(selected?.hotspot ? 'guide.mapWithRoom' : 'guide.map', names)}
            rooms={rooms}
            selected={selected}
            onSelect={onSelect}
          >
            <ProgramImage source={source} zoomSize={imageSize} />
            <Hotspots rooms={rooms} selected={selected} size={stage.map} />
          </LateMap>
        )}
      </View>
      {rooms.length > 0 && (
        <RoomPicker rooms={rooms} selected={selected} onSelect={onSelect} onOpenSessions={onOpenSessions} />
      )}
    </>
  );
}
