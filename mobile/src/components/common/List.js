import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

const FREE_POSITION = { disabled: true };

/** A virtualized list no wider than is good to read. Rows bring their own side padding. */
export function List(props) {
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlashList keyboardShouldPersistTaps="handled" maintainVisibleContentPosition={FREE_POSITION} {...props} />
    </View>
  );
}
