import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** A tag's dot and name. Other props go to the text. */
export function TagName({ tag, ...textProps }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: tag.color }} />
      <Text className="shrink" {...textProps}>
        {tag.name}
      </Text>
    </View>
  );
}
