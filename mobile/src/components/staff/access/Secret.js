import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';

/** A password or a code, large enough to read out. */
export function Secret({ label, secret, note }) {
  return (
    <View role="status" className="items-center gap-1 rounded bg-brand-tint p-4">
      <Text size="sm" weight="semibold" tone="soft" className="max-w-full text-center">
        {label}
      </Text>
      <Text selectable testID="secret" size="3xl" weight="bold" className="max-w-full text-center tracking-widest">
        {secret}
      </Text>
      <Text size="sm" tone="soft" className="max-w-full text-center web:[word-break:auto-phrase]">
        {note}
      </Text>
    </View>
  );
}
