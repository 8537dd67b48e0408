import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** A whole star for a starred session, and otherwise half a star with the number of its starred `talks`. */
export function StarMark({ starred, talks }) {
  return (
    <View testID="star-mark" className="flex-row items-center">
      <Icon name={starred ? 'star' : 'star-half'} size={14} tone="star" />
      {!starred && (
        <Text size="xs" weight="bold">
          {String(talks)}
        </Text>
      )}
    </View>
  );
}

/** A label's first character, as a printed program marks its sessions. The legend spells it out. */
export function LabelMark({ label, dimmed = false }) {
  const { text } = useLocale();
  const colors = useColors();
  const { tint, ink } = categoryColors(dimmed ? colors.outline : label.color, colors);
  return (
    <Text
      testID="label-mark"
      size="xs"
      weight="bold"
      className="min-w-4 rounded-sm px-0.5 text-center"
      style={dimmed ? { color: ink, backgroundColor: tint } : { color: tint, backgroundColor: ink }}
    >
      {[...text(label, 'name')][0]}
    </Text>
  );
}
