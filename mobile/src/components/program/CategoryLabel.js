import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/**
 * A session's category and code. シンポジウム1 says all of シンポジウム, and stands alone. Where the label is to be `brief`,
 * so does a code that says part of it, as 口述4 does of 一般演題（口述）.
 */
export function CategoryLabel({ session, brief = false }) {
  const { text } = useLocale();
  const category = useProgram().category(session.categoryId);
  const code = text(session, 'code');
  const { tint, ink } = categoryColors(category.color, useColors());
  const name = text(category, 'name');
  const saysName = code.includes(name) || (brief && code !== '' && name.includes(code.slice(0, 2)));
  return (
    <View className="max-w-full shrink self-start rounded-sm px-2 py-0.5" style={{ backgroundColor: tint }}>
      <Text size="xs" weight="bold" style={{ color: ink }}>
        {saysName ? code : [name, code].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
