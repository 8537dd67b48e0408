import { View } from 'react-native';
import { Text } from './Text.js';

export function CountBadge({ count, className = '' }) {
  if (!count) return null;
  return (
    <View className={`min-w-5 items-center rounded-full bg-gold px-1.5 py-0.5 ${className}`}>
      <Text size="xs" weight="bold" tone="on-gold">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
