import { useRef } from 'react';
import { View as NativeView } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { MapWindow, PANE } from './MapWindow.js';
import { useMapView } from './useMapView.js';
import { useWheelAndKeys } from './useWheelAndKeys.js';

/**
 * A map that zooms by pinch, buttons, wheel and keyboard. The hotspots answer taps only: the screen offers the same
 * rooms as buttons.
 */
export function ZoomableMap({ stage, label, wholeLabel, rooms, selected, onSelect, children }) {
  const frameRef = useRef(null);
  const { style, controls, gesture } = useMapView({ frameRef, stage, rooms, selected, onSelect });
  useWheelAndKeys(frameRef, controls);

  return (
    <GestureHandlerRootView>
      <MapWindow ref={frameRef} frame={stage.frame} label={label} wholeLabel={wholeLabel} controls={controls}>
        <GestureDetector gesture={gesture}>
          <NativeView collapsable={false} style={PANE}>
            <Animated.View testID="map" style={[stage.map, style]}>
              {children}
            </Animated.View>
          </NativeView>
        </GestureDetector>
      </MapWindow>
    </GestureHandlerRootView>
  );
}
