import { columnRange, widenRange } from '@congress/core/timeline/layout.js';
import { carryPosition } from '@congress/core/timeline/scale.js';
import { startTransition, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useSettled } from '../../hooks/useSettled.js';
import { useBlocksAhead } from './useBlocksAhead.js';

/** Columns drawn beyond each edge, so that neither a swipe nor the Tab key outruns the drawing. */
const SPARE_COLUMNS = 2;

/** In px between two scroll events. */
const JUMP = 60;

const clamp = (value, most) => Math.max(0, Math.min(value, most));

const within = (layout, view, { x, y }) => ({
  x: clamp(x, layout.width - view.width),
  y: clamp(y, layout.height - view.height),
});

/**
 * Tracks the scroll position, keeps the same time and room in view when the layout changes, and says what to draw:
 * for the first frame only what shows, and after it the nearby columns from top to bottom. A zoom, too, paints the
 * columns in view before their neighbors.
 */
export function useGridPosition({ layout, view, opening, onMove }) {
  const scroller = useRef(null);
  const [start] = useState(() => within(layout, view, opening(layout)));
  const position = useRef(start);
  const previous = useRef(layout);
  const [x, setX] = useState(start.x);
  const settled = useSettled();
  const spare = useSettled(layout) ? SPARE_COLUMNS : 0;

  useLayoutEffect(() => {
    if (previous.current === layout) return;
    position.current = within(layout, view, carryPosition(position.current, previous.current, layout));
    previous.current = layout;
    scroller.current.scrollTo(position.current);
    setX(position.current.x);
  }, [layout, view]);

  const onScroll = useCallback(
    (moved) => {
      const columnsAt = (edge) => columnRange(layout, edge, edge + view.width, 0).join();
      const before = position.current;
      position.current = { ...before, ...moved };
      onMove(position.current, layout);
      const left = position.current.x;
      if (columnsAt(left) === columnsAt(before.x)) return;
      // A swipe only needs more spare columns, which can be drawn between frames. A jump shows ones not yet drawn.
      if (Math.abs(left - before.x) > JUMP) setX(left);
      else startTransition(() => setX(left));
    },
    [layout, view, onMove],
  );

  const near = columnRange(layout, x, x + view.width, spare);
  const [first, last] = widenRange(layout, near, useBlocksAhead(layout));
  const stretch = settled ? { from: 0, to: Infinity } : { from: start.y - 60, to: start.y + view.height };
  return { scroller, start, onScroll, stretch, columns: layout.columns.slice(first, last + 1) };
}
