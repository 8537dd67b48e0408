import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** A poster's board, large enough to read while walking along the boards. */
export function BoardNumber({ board, size = 'xl' }) {
  const { t } = useLocale();
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5 rounded-sm bg-brand-tint px-2">
      <Text size="xs" weight="bold" tone="brand">
        {t('details.board')}
      </Text>
      <Text size={size} weight="bold" tone="brand" className="max-w-full">
        {board}
      </Text>
    </View>
  );
}
