import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

const FREE_POSITION = { disabled: true };

/**
 * A virtualized list no wider than is good to read. Rows bring their own side padding. `rowHeight` is a typical row's,
 * in px, which only the web's list needs.
 */
export function List({ rowHeight: _, ...props }) {
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlashList keyboardShouldPersistTaps="handled" maintainVisibleContentPosition={FREE_POSITION} {...props} />
    </View>
  );
}
