import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef, useState } from 'react';
import { afterPaint } from '../../platform/afterPaint.js';

/** About 2,000 elements. */
const MOST = 600;
const PER_FRAME = 20;
/** In ms, so that what a launch or a tap has set going comes first. */
const REST = 500;

/**
 * How many blocks around the view to draw before they are scrolled to, since drawing a column during a swipe costs a
 * frame. The number grows a little each frame. It starts anew with each layout, and when the timeline is covered, so
 * that coming back has little to paint.
 */
export function useBlocksAhead(layout) {
  const [drawn, setDrawn] = useState({ layout, count: 0 });
  const count = drawn.layout === layout ? drawn.count : 0;
  const shrinking = useRef(undefined);

  useFocusEffect(
    useCallback(() => {
      const draw = (next) => startTransition(() => setDrawn({ layout, count: next }));
      const blocks = layout.columns.reduce((sum, column) => sum + column.blocks.length, 0);
      const grow = () => count < Math.min(blocks, MOST) && draw(count + PER_FRAME);
      clearTimeout(shrinking.current);
      const stop = count > 0 ? afterPaint(grow) : after(REST, grow);
      return () => {
        stop();
        if (count > 0) shrinking.current = setTimeout(draw, REST, 0);
      };
    }, [layout, count]),
  );
  return count;
}

function after(delay, work) {
  const timer = setTimeout(work, delay);
  return () => clearTimeout(timer);
}
