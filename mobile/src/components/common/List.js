import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { View as NativeView } from 'react-native';
import { View } from './views.js';

const FREE_POSITION = { disabled: true };

/**
 * A row's layout event can arrive after the list has shrunk and dropped that row. FlashList then throws, outside any
 * render, where no error boundary would keep the app from closing.
 */
function Cell({ onLayout, ...props }) {
  function report(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes('index out of bounds')) throw error;
    }
  }
  return <NativeView {...props} onLayout={report} />;
}

/**
 * A virtualized list no wider than is good to read. Rows bring their own side padding. `rowHeight` is a typical row's,
 * in px, which only the web's list needs. The rows in view stay where they are when others come or go above them, until
 * `subject` says that the list is of something else.
 */
export function List({ rowHeight: _, subject = '', renderItem, ...props }) {
  // At the top, holding the rows would hide one that is added there. Held before the first drag, a list that opens
  // midway could lose its opening row.
  const [draggedOn, setDraggedOn] = useState(null);
  const [isAtTop, setAtTop] = useState(!props.initialScrollIndex);
  const holdsRows = draggedOn === subject && !isAtTop;
  // A screen reader meets a pinned heading in its own place in the list.
  const drawRow = useCallback(
    (row) => (row.target === 'StickyHeader' ? <View aria-hidden>{renderItem(row)}</View> : renderItem(row)),
    [renderItem],
  );
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={holdsRows ? undefined : FREE_POSITION}
        onScrollBeginDrag={() => setDraggedOn(subject)}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
        CellRendererComponent={Cell}
        renderItem={drawRow}
        {...props}
      />
    </View>
  );
}
