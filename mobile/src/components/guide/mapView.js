// A view is `{scale, x, y}`: the zoom, and how far the map's center lies from the frame's, in pixels.
// A stage is `{frame, map}`: the size of the window onto the map, and of the map at scale 1.
// The worklets also run on the UI thread, during gestures.

export const MAX_SCALE = 5;
export const ZOOM_STEP = 1.5;
export const WHOLE_MAP = { scale: 1, x: 0, y: 0 };

/** The stage on which the whole image just fits the frame. */
export function stageFor(frame, image) {
  const fit = Math.min(frame.width / image.width, frame.height / image.height);
  return { frame, map: { width: image.width * fit, height: image.height * fit } };
}

export function transformOf({ scale, x, y }) {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

function clamp(value, low, high) {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** Moves the map, but never an edge of it further in than the frame's. */
export function panBy(view, { frame, map }, dx, dy) {
  'worklet';
  const slackX = Math.max(0, (map.width * view.scale - frame.width) / 2);
  const slackY = Math.max(0, (map.height * view.scale - frame.height) / 2);
  return { scale: view.scale, x: clamp(view.x + dx, -slackX, slackX), y: clamp(view.y + dy, -slackY, slackY) };
}

/** Zooms about a point of the frame, or about its center. */
export function zoomBy(view, stage, factor, point) {
  'worklet';
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  const growth = scale / view.scale - 1;
  const x = point ? point.x - stage.frame.width / 2 : 0;
  const y = point ? point.y - stage.frame.height / 2 : 0;
  return panBy({ scale, x: view.x, y: view.y }, stage, (view.x - x) * growth, (view.y - y) * growth);
}

/** Brings a hotspot into view, at the present zoom unless that leaves it tiny or cuts it off. */
export function viewOf(hotspot, stage, presentScale) {
  const { frame, map } = stage;
  const share = Math.max((hotspot.w * map.width) / frame.width, (hotspot.h * map.height) / frame.height);
  const scale = clamp(clamp(presentScale, 0.15 / share, 0.9 / share), 1, MAX_SCALE);
  const dx = (0.5 - hotspot.x - hotspot.w / 2) * map.width * scale;
  const dy = (0.5 - hotspot.y - hotspot.h / 2) * map.height * scale;
  return panBy({ scale, x: 0, y: 0 }, stage, dx, dy);
}

/** The room under a point of the frame; the smallest, where one lies inside another. */
export function roomAt(rooms, view, { frame, map }, point) {
  const x = 0.5 + (point.x - frame.width / 2 - view.x) / (map.width * view.scale);
  const y = 0.5 + (point.y - frame.height / 2 - view.y) / (map.height * view.scale);
  return rooms
    .filter(({ hotspot: spot }) => spot && x >= spot.x && x <= spot.x + spot.w && y >= spot.y && y <= spot.y + spot.h)
    .sort((a, b) => a.hotspot.w * a.hotspot.h - b.hotspot.w * b.hotspot.h)[0];
}
