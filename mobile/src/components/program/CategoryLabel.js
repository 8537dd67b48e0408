import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

export function CategoryLabel({ category }) {
  const { text } = useLocale();
  const { tint, ink } = categoryColors(category.color, useColors());
  return (
    <View className="max-w-full shrink self-start rounded-sm px-2 py-0.5" style={{ backgroundColor: tint }}>
      <Text size="xs" weight="bold" style={{ color: ink }}>
        {text(category, 'name')}
      </Text>
    </View>
  );
}
