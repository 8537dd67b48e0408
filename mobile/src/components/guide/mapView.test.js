import fc from 'fast-check';
import { MAX_SCALE, WHOLE_MAP, panBy, roomAt, stageFor, viewOf, zoomBy } from './mapView.js';

const stage = stageFor({ width: 400, height: 400 }, { width: 2000, height: 2000 });

test('zooming keeps the point under the fingers in place', () => {
  expect(zoomBy(WHOLE_MAP, stage, 2, { x: 100, y: 300 })).toEqual({ scale: 2, x: 100, y: -100 });
});

test('the map cannot be zoomed or dragged out of sight', () => {
  expect(zoomBy(WHOLE_MAP, stage, 100).scale).toBe(MAX_SCALE);
  expect(zoomBy(WHOLE_MAP, stage, 0.1).scale).toBe(1);
  expect(panBy({ scale: 2, x: 0, y: 0 }, stage, 900, -900)).toEqual({ scale: 2, x: 200, y: -200 });
});

test('a tap finds the innermost room, and none in a corridor', () => {
  const hall = { hotspot: { x: 0, y: 0, w: 0.5, h: 0.5 } };
  const booth = { hotspot: { x: 0.1, y: 0.1, w: 0.1, h: 0.1 } };
  const at = (x, y) => roomAt([hall, { hotspot: null }, booth], WHOLE_MAP, stage, { x, y });
  expect([at(60, 60), at(150, 150), at(300, 300)]).toEqual([booth, hall, undefined]);
});

test('choosing a room keeps the zoom that the user chose', () => {
  expect(viewOf({ x: 0.4, y: 0.4, w: 0.2, h: 0.2 }, stage, 3).scale).toBe(3);
});

test('any hotspot is brought wholly into view', () => {
  const side = fc.integer({ min: 200, max: 3000 });
  const size = fc.record({ width: side, height: side });
  const span = fc
    .tuple(fc.integer({ min: 0, max: 99 }), fc.integer({ min: 1, max: 100 }))
    .map(([from, length]) => [from / 100, Math.min(length, 100 - from) / 100]);
  fc.assert(
    fc.property(
      size,
      size,
      span,
      span,
      fc.integer({ min: 1, max: MAX_SCALE }),
      (frame, image, [x, w], [y, h], scale) => {
        const { map } = stageFor(frame, image);
        const view = viewOf({ x, y, w, h }, { frame, map }, scale);
        const across = [x, x + w].map((edge) => ((edge - 0.5) * map.width * view.scale + view.x) / frame.width);
        const down = [y, y + h].map((edge) => ((edge - 0.5) * map.height * view.scale + view.y) / frame.height);
        expect(Math.max(...[...across, ...down].map(Math.abs))).toBeLessThan(0.5001);
      },
    ),
    { seed: 1 },
  );
});
