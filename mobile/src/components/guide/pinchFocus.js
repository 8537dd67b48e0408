function focusOf(event) {
  'worklet';
  return { x: event.focalX, y: event.focalY };
}

/** Gives a function that finds the point of the map's frame between a pinch's fingers. */
export const pinchFocusIn = () => focusOf;
