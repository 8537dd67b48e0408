import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { WHOLE_MAP, panBy, roomAt, transformOf, viewOf, zoomBy } from './mapView.js';
import { pinchFocusIn } from './pinchFocus.js';

/** The position of a map: the style that shows it, and the gesture and controls that change it. */
export function useMapView({ frameRef, stage, rooms, selected, onSelect }) {
  const view = useSharedValue(WHOLE_MAP);
  const hotspot = selected?.hotspot;

  useEffect(() => {
    view.set(hotspot ? viewOf(hotspot, stage, view.get().scale) : WHOLE_MAP);
  }, [hotspot, stage, view]);

  const style = useAnimatedStyle(() => transformOf(view.get()));

  const controls = useMemo(
    () => ({
      zoom: (factor, point) => view.set(zoomBy(view.get(), stage, factor, point)),
      pan: (dx, dy) => view.set(panBy(view.get(), stage, dx, dy)),
      reset: () => view.set(WHOLE_MAP),
    }),
    [stage, view],
  );

  const gesture = useMemo(() => {
    const focusOf = pinchFocusIn(frameRef);
    const pinch = Gesture.Pinch().onChange((event) => {
      view.set(zoomBy(view.get(), stage, event.scaleChange, focusOf(event)));
    });
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        view.set(panBy(view.get(), stage, event.changeX, event.changeY));
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onEnd((event, completed) => {
        const room = completed && roomAt(rooms, view.get(), stage, event);
        if (room) onSelect(room);
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap);
  }, [frameRef, rooms, onSelect, stage, view]);

  return { style, controls, gesture };
}
