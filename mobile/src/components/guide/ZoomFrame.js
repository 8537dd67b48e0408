import { useMemo, useState } from 'react';
import { useImageSource } from '../../hooks/useImageSource.js';
import { useProgram } from '../../hooks/useProgram.js';
import { View } from '../common/views.js';
import { Hotspots } from './Hotspots.js';
import { LateMap } from './LateMap.js';
import { stageFor } from './mapView.js';
import { CONTROLS_HEIGHT } from './MapWindow.js';
import { ProgramImage } from './ProgramImage.js';

const NO_ROOMS = [];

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

/** One of the program's images, to zoom and drag in all the space there is. A floor's has `rooms` to select. */
export function ZoomFrame({ url, rooms = NO_ROOMS, selected, ...props }) {
  const source = useImageSource(url);
  const imageSize = useProgram().imageSizes[url];
  const [stage, onLayout] = useStage(imageSize);
  return (
    <View testID="map-frame" className="min-h-32 flex-1 bg-sunken web:print:min-h-[75vh]" onLayout={onLayout}>
      {stage && source && (
        <LateMap stage={stage} rooms={rooms} selected={selected} {...props}>
          <ProgramImage source={source} zoomSize={imageSize} />
          {rooms.length > 0 && <Hotspots rooms={rooms} selected={selected} size={stage.map} />}
        </LateMap>
      )}
    </View>
  );
}
