import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** A category with a session's `code`. A code such as シンポジウム1 says the category's name already. */
export function CategoryLabel({ category, code = '' }) {
  const { text } = useLocale();
  const { tint, ink } = categoryColors(category.color, useColors());
  const name = text(category, 'name');
  return (
    <View className="max-w-full shrink self-start rounded-sm px-2 py-0.5" style={{ backgroundColor: tint }}>
      <Text size="xs" weight="bold" style={{ color: ink }}>
        {code.includes(name) ? code : [name, code].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
