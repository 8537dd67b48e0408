import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './views.js';

export function EmptyState({ icon, title, hint, children }) {
  return (
    <View className="items-center gap-2 px-6 py-12">
      <View className="mb-2 rounded-full bg-sunken p-6">
        <Icon name={icon} size={44} tone="muted" />
      </View>
      <Text size="lg" weight="bold" className="max-w-full text-center web:[word-break:auto-phrase]">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" className="max-w-full text-center web:[word-break:auto-phrase]">
          {hint}
        </Text>
      ) : null}
      {children && <View className="mt-2 max-w-full gap-2">{children}</View>}
    </View>
  );
}
