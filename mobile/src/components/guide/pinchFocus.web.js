/** In a browser the gesture library measures a pinch from the window's corner, unlike a tap, and unlike on phones. */
export const pinchFocusIn = (frameRef) => (event) => {
  const { left, top } = frameRef.current.getBoundingClientRect();
  return { x: event.focalX - left, y: event.focalY - top };
};
