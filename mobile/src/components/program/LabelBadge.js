import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** One of the labels that staff define. It is round and outlined, so as not to pass for a category. */
export function LabelBadge({ label, icon }) {
  const { text } = useLocale();
  const { tint, ink } = categoryColors(label.color, useColors());
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-lg border px-2 py-px"
      style={{ backgroundColor: tint, borderColor: ink }}
    >
      <Text size="xs" weight="bold" className="shrink" style={{ color: ink }}>
        {text(label, 'name')}
      </Text>
      {icon && <Icon name={icon} size={14} color={ink} />}
    </View>
  );
}

/** A session's labels on a card. */
export function LabelBadges({ session: { labelIds } }) {
  const program = useProgram();
  if (labelIds.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1 pt-0.5">
      {labelIds.map((id) => (
        <LabelBadge key={id} label={program.label(id)} />
      ))}
    </View>
  );
}
