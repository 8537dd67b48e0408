import { Text } from './Text.js';
import { View } from './views.js';

export function Section({ title, children }) {
  return (
    <View className="gap-2">
      <Text heading size="sm" weight="bold" tone="brand" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
