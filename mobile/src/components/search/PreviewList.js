import { Fragment, startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView, View } from '../common/views.js';

/** About what the header, the field, the chips and the tab bar take. */
const BARS = 215;
const CARD_HEIGHTS = { talk: 130, session: 100 };
const PAUSE_MS = 300;

const usualHeight = (row) => (row.kind === 'result' ? (CARD_HEIGHTS[row.type] ?? 70) : 48);

/** The rows that begin within `room` px. */
function screenful(rows, room) {
  let count = 0;
  for (let top = 0; count < rows.length && top < room; count += 1) top += usualHeight(rows[count]);
  return rows.slice(0, count);
}

/**
 * A few dozen rows at most, which change with every keystroke. A virtualized list would measure and redraw them several
 * times for each; this draws a screenful once, and the rest when typing pauses.
 */
export function PreviewList({ query, rows, renderRow, children, ...props }) {
  const { height } = useWindowDimensions();
  const scroller = useRef(null);
  const isScrolled = useRef(false);
  const [settledQuery, setSettledQuery] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledQuery(query)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  useLayoutEffect(() => {
    if (isScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
  }, [query]);

  const shown = settledQuery === query ? rows : screenful(rows, Math.max(height - BARS, height / 2));
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      {...props}
    >
      <View className="w-full max-w-reading self-center pb-2">
        {children}
        {shown.map((row, place) => (
          <Fragment key={place}>{renderRow(row)}</Fragment>
        ))}
      </View>
    </ScrollView>
  );
}
