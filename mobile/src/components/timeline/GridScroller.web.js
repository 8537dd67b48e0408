import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { scrollEvenIfCovered } from './scrollEvenIfCovered.web.js';

const STICK = { x: { left: 'var(--gutter)', alignSelf: 'flex-start' }, y: { top: 'var(--header)' } };

// Chromium paints a scroll area anew every 512 px, which drops frames, unless its content has a perspective.
const PAINT_ONCE = 'perspective(1px)';

/** Keeps a label in view while the block around it scrolls by. */
export function Pinned({ axis, children }) {
  return (
    <div className="sticky flex max-w-full flex-col will-change-transform" style={STICK[axis]}>
      {children}
    </div>
  );
}

/** One scroll area with sticky edges, so that a browser moves it diagonally and the edges never lag. */
export function GridScroller({
  ref,
  label,
  width,
  height,
  gutterWidth,
  headerHeight,
  header,
  gutter,
  start,
  onScroll,
  children,
}) {
  const area = useRef(null);
  const [first] = useState(start);
  useImperativeHandle(ref, () => ({ scrollTo: (position) => scrollEvenIfCovered(area.current, position) }), []);
  useLayoutEffect(() => {
    if (first.x || first.y) scrollEvenIfCovered(area.current, first);
  }, [first]);

  const row = { width: gutterWidth + width, transform: PAINT_ONCE };
  const edges = {
    '--gutter': `${gutterWidth}px`,
    '--header': `${headerHeight}px`,
    scrollPadding: `${headerHeight}px 0 0 ${gutterWidth}px`,
  };
  return (
    <div
      ref={area}
      role="region"
      aria-label={label}
      data-testid="timeline"
      className="absolute inset-0 overflow-auto overscroll-none bg-page"
      style={{ ...edges, willChange: 'scroll-position' }}
      onScroll={({ currentTarget }) => onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })}
    >
      <div className="sticky top-0 z-20 flex border-b border-line bg-surface" style={row}>
        <div className="sticky left-0 z-10 bg-surface" style={{ width: gutterWidth }} />
        <div style={{ width }}>{header}</div>
      </div>
      <div className="flex" style={{ ...row, height }}>
        <div className="sticky left-0 z-10 bg-surface" style={{ width: gutterWidth }}>
          {gutter}
        </div>
        <div className="relative z-0" style={{ width }}>
          {children}
        </div>
      </div>
    </div>
  );
}
