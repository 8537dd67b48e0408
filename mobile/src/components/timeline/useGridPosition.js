import { columnRange } from '@congress/core/timeline/layout.js';
import { carryPosition, nowMargin } from '@congress/core/timeline/scale.js';
import { startTransition, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { SPARE_COLUMNS } from './spareColumns.js';

/** In px between two scroll events. */
const JUMP = 60;

const clamp = (value, most) => Math.max(0, Math.min(value, most));

const within = (layout, view, { x, y }) => ({
  x: clamp(x, layout.width - view.width),
  y: clamp(y, layout.height - view.height),
});

/**
 * Tracks the scroll position, keeps the same time and room in view when the layout changes, and says which columns to
 * draw. The grid opens at `place`, a `{position, layout}` that `onMove` gave. With `opensAtNow` it takes only the room
 * from there, and keeps the time `now` in view until the user scrolls up or down.
 */
export function useGridPosition({ layout, view, now, place, opensAtNow, onMove }) {
  const scroller = useRef(null);
  const atNow = layout.topOf(now) - nowMargin(view);
  const [start] = useState(() => {
    const { x, y } = place ? carryPosition(place.position, place.layout, layout) : { x: 0, y: 0 };
    return within(layout, view, { x, y: opensAtNow ? atNow : y });
  });
  const position = useRef(start);
  const followsNow = useRef(opensAtNow);
  const previous = useRef({ layout, view });
  const [x, setX] = useState(start.x);

  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = { layout, view };
    const nearsBottom = atNow > position.current.y + view.height - 2 * nowMargin(view);
    // Neither an update nor a banner below the grid is a reason to move it.
    const isRescaled =
      before.layout.minuteHeight !== layout.minuteHeight ||
      before.view.width !== view.width ||
      nowMargin(before.view) !== nowMargin(view);
    const needsNow = followsNow.current && (isRescaled || nearsBottom);
    if (before.layout === layout && !needsNow) return;
    const carried = carryPosition(position.current, before.layout, layout);
    position.current = within(layout, view, needsNow ? { ...carried, y: atNow } : carried);
    scroller.current.scrollTo(position.current);
    setX(position.current.x);
  }, [layout, view, atNow]);

  const onScroll = useCallback(
    (moved) => {
      const columnsAt = (edge) => columnRange(layout, edge, edge + view.width, 0).join();
      const before = position.current;
      position.current = { ...before, ...moved };
      // The grid's own moves come back here too, rounded to the screen's pixels.
      if (Math.abs(position.current.y - before.y) > 1) followsNow.current = false;
      onMove({ position: position.current, layout });
      const left = position.current.x;
      if (columnsAt(left) === columnsAt(before.x)) return;
      // A swipe only needs more spare columns, which can be drawn between frames. A jump shows ones not yet drawn.
      if (Math.abs(left - before.x) > JUMP) setX(left);
      else startTransition(() => setX(left));
    },
    [layout, view, onMove],
  );

  const [first, last] = columnRange(layout, x, x + view.width, SPARE_COLUMNS);
  return { scroller, start, onScroll, columns: layout.columns.slice(first, last + 1) };
}
