import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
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
 * in px, which only the web's list needs.
 */
export function List({ rowHeight: _, ...props }) {
  // Holding the rows in view would hide one that is added at the top. But above a list that opens midway lie rows of
  // guessed height, and each would jolt it when measured. Held before the first drag, it could lose its opening row.
  const [holdsRows, setHoldsRows] = useState(false);
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={holdsRows ? undefined : FREE_POSITION}
        onScrollBeginDrag={props.initialScrollIndex ? () => setHoldsRows(true) : undefined}
        CellRendererComponent={Cell}
        {...props}
      />
    </View>
  );
}
