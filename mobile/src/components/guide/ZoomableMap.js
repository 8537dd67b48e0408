import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import { IconButton } from '../common/IconButton.js';
import { ZOOM_STEP, stageFor } from './mapView.js';
import { useMapView } from './useMapView.js';
import { useWheelAndKeys } from './useWheelAndKeys';

// The buttons have a strip of their own, so that they never cover a room.
const CONTROLS_HEIGHT = 52;

function Stage({ frame, imageSize, label, rooms, selected, onSelect, children }) {
  const { t } = useLocale();
  const frameRef = useRef(null);
  const stage = useMemo(() => stageFor(frame, imageSize), [frame, imageSize]);
  const { style, controls, gesture } = useMapView({ stage, rooms, selected, onSelect });
  useWheelAndKeys(frameRef, controls);

  return (
    <View style={StyleSheet.absoluteFill}>
      <View ref={frameRef} accessible role="img" aria-label={label} tabIndex={0} style={frame}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.window}>
            <Animated.View testID="map" style={[stage.map, style]}>
              {children(stage.map)}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <View className="flex-1 flex-row items-center justify-center gap-4">
        <IconButton icon="remove" label={t('program.zoomOut')} onPress={() => controls.zoom(1 / ZOOM_STEP)} />
        <IconButton icon="scan-outline" label={t('guide.showAll')} onPress={controls.reset} />
        <IconButton icon="add" label={t('program.zoomIn')} onPress={() => controls.zoom(ZOOM_STEP)} />
      </View>
    </View>
  );
}

/**
 * A map, drawn by `children(size)`, that fills the space it is given, and zooms by pinch, buttons, wheel and keyboard.
 * The hotspots answer taps only: the screen offers the same rooms as buttons.
 */
export function ZoomableMap(props) {
  const [frame, setFrame] = useState(null);

  function onLayout({ nativeEvent: { layout } }) {
    const [width, height] = [layout.width, layout.height - CONTROLS_HEIGHT];
    // A screen that another one covers measures zero in a browser. Its zoom must be there on return.
    if (width > 0 && height > 0 && (width !== frame?.width || height !== frame?.height)) setFrame({ width, height });
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <View testID="map-frame" className="flex-1 bg-sunken" onLayout={onLayout}>
        {frame && <Stage frame={frame} {...props} />}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, minHeight: 120 },
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
