import { Fragment, startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView, View } from '../common/views.js';

// With the header, the field and the tabs taken off, one row for this much window about fills the screen.
const ROW_HEIGHT = 100;
const PAUSE_MS = 300;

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

  const shown = settledQuery === query ? rows : rows.slice(0, Math.round(height / ROW_HEIGHT));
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
