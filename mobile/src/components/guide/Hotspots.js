import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { palettes } from '../../styles/colors.js';

// A map is a picture on its own paper, whatever the app's theme.
const { brand, danger, gold } = palettes.light;
const IDLE = { fill: 'none', stroke: brand, strokeOpacity: 0.5, strokeWidth: 1 };
const CHOSEN = { fill: gold, fillOpacity: 0.35, stroke: danger, strokeWidth: 3 };

/** Outlines the rooms on a map of `size`, and fills the selected one. */
export function Hotspots({ rooms, selected, size: { width, height } }) {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {rooms
        .filter((room) => room.hotspot)
        .map(({ id, hotspot }) => (
          <Rect
            key={id}
            testID={id === selected?.id ? 'selected-hotspot' : 'hotspot'}
            x={hotspot.x * width}
            y={hotspot.y * height}
            width={hotspot.w * width}
            height={hotspot.h * height}
            rx={width / 100}
            {...(id === selected?.id ? CHOSEN : IDLE)}
          />
        ))}
    </Svg>
  );
}
