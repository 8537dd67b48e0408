import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../../platform/afterPaint.js';

/** About 2,000 elements. */
const MOST = 600;
const PER_FRAME = 20;
/** In ms, so that what a launch or a tap has set going comes first. */
const REST = 500;

/**
 * How many blocks around the view to draw before they are scrolled to, since drawing a column during a swipe costs a
 * frame. The number grows a little each frame. It starts anew with each layout, and when the timeline is covered.
 */
export function useBlocksAhead(layout) {
  const focused = useIsFocused();
  const [drawn, setDrawn] = useState({ layout, count: 0 });
  const count = drawn.layout === layout ? drawn.count : 0;

  useEffect(() => {
    const blocks = layout.columns.reduce((sum, column) => sum + column.blocks.length, 0);
    const next = focused ? Math.min(count + PER_FRAME, blocks, MOST) : 0;
    if (next === count) return undefined;
    const step = () => startTransition(() => setDrawn({ layout, count: next }));
    if (focused && count > 0) return afterPaint(step);
    const timer = setTimeout(step, REST);
    return () => clearTimeout(timer);
  }, [layout, focused, count]);
  return count;
}
