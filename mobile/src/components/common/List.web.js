import { startTransition, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Virtualizer } from 'virtua';
import { usePrinting } from '../../hooks/usePrinting.js';
import { afterPaint } from '../../platform/afterPaint.js';
import { useRowInPlace } from './useRowInPlace.web.js';

/** In px beyond each edge, so that neither a swipe nor the Tab key outruns the drawing. */
const SPARE = 400;
/** About what the header, the controls above a list and the tab bar take of the window. */
const BARS = 210;
const HEADER = [0];
const COLUMN = 'view mx-auto w-full max-w-reading';

/**
 * As much of FlashList's interface as the app uses. In a browser FlashList lays the page out six or seven times before
 * it shows a row. Here the header is the first row, and the footer the last.
 */
export function List({
  ref,
  testID,
  data,
  renderItem,
  keyExtractor = (_, index) => index,
  stickyHeaderIndices,
  initialScrollIndex,
  rowHeight = 100,
  ListHeaderComponent: header,
  ListEmptyComponent: empty,
  ListFooterComponent: footer,
}) {
  const list = useRef(null);
  const area = useRef(null);
  useRowInPlace({ list, area, data, keyExtractor });
  const [opensAt] = useState(initialScrollIndex);
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  const printing = usePrinting();
  const [stuck, setStuck] = useState(undefined);
  useLayoutEffect(() => {
    if (opensAt) list.current?.scrollToIndex(opensAt + 1);
  }, [opensAt, painted]);
  useImperativeHandle(
    ref,
    () => ({
      scrollToIndex: ({ index }) => list.current?.scrollToIndex(index + 1),
      scrollToOffset: ({ offset }) => list.current?.scrollTo(offset),
      getAbsoluteLastScrollOffset: () => list.current?.scrollOffset ?? 0,
    }),
    [],
  );

  const followHeadings = (offset) => {
    const top = list.current.findItemIndex(offset) - 1;
    setStuck(stickyHeaderIndices.findLast((index) => index <= top));
  };
  const rowAt = (index) => renderItem({ item: data[index], index });
  const drawRow = (_, place) => {
    const index = place - 1;
    if (index < 0 || index === data.length) {
      return (
        <div key={index < 0 ? 'header' : 'footer'} className={index < 0 ? COLUMN : `${COLUMN} pb-2`}>
          {index < 0 ? header : footer}
          {index < 0 && data.length === 0 && empty}
        </div>
      );
    }
    return (
      <div key={`row ${keyExtractor(data[index], index)}`} className={COLUMN}>
        {rowAt(index)}
      </div>
    );
  };

  const length = data.length + 2;
  // The first frame has about a screenful of plain rows, and so waits for nothing to be measured.
  const drawScreenful = () => {
    const first = opensAt ? opensAt + 1 : 0;
    const fitting = Math.ceil(Math.max(window.innerHeight - BARS, rowHeight) / rowHeight);
    // The header may be empty, so it does not count.
    const count = Math.min(length - first, first === 0 ? fitting + 1 : fitting);
    return Array.from({ length: count }, (_, row) => drawRow(_, first + row));
  };
  const onScreen = (
    <div
      ref={area}
      data-testid={testID}
      className="view scrolls-down block"
      style={printing ? { display: 'none' } : undefined}
    >
      {stickyHeaderIndices?.includes(stuck) && (
        <div aria-hidden className="sticky top-0 z-10 h-0">
          <div className={COLUMN}>{rowAt(stuck)}</div>
        </div>
      )}
      {!painted ? (
        drawScreenful()
      ) : (
        <Virtualizer
          ref={list}
          data={{ length }}
          itemSize={rowHeight}
          bufferSize={SPARE}
          // The header may hold the focus.
          keepMounted={HEADER}
          onScroll={stickyHeaderIndices && followHeadings}
        >
          {drawRow}
        </Virtualizer>
      )}
    </div>
  );
  // Paper gets every row. The screen's list is only hidden meanwhile, and so keeps its place.
  return (
    <>
      {onScreen}
      {printing && <div className="view scrolls-down rows">{Array.from({ length }, drawRow)}</div>}
    </>
  );
}
