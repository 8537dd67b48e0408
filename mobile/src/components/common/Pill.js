import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { View } from './views.js';

/** A checkbox when `selected` is given, else a button. The touch target is taller than the pill. */
export function Pill({
  label,
  selected,
  color,
  icon,
  role = selected === undefined ? 'button' : 'checkbox',
  ...props
}) {
  const tone = selected ? 'on-brand' : role === 'button' ? 'brand' : 'soft';
  const ground = selected
    ? 'border-brand bg-brand'
    : role === 'button'
      ? 'border-brand-tint bg-brand-tint'
      : 'border-line bg-surface';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={selected}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
      {...props}
    >
      <View className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1 ${ground}`}>
        {color && (
          <View className="h-2.5 w-2.5 rounded-full border border-surface" style={{ backgroundColor: color }} />
        )}
        <Text size="sm" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}
