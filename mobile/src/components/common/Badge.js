import { Text } from './Text.js';
import { View } from './views.js';

const GROUNDS = { brand: 'bg-brand-tint', warning: 'bg-warning-tint', danger: 'bg-danger-tint', soft: 'bg-sunken' };

export function Badge({ label, tone = 'soft' }) {
  return (
    <View className={`shrink self-start rounded-sm px-2 py-0.5 ${GROUNDS[tone]}`}>
      <Text size="xs" weight="bold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
