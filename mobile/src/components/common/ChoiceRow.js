import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ICONS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

/** A checkbox with its label or, when `single`, a radio button. */
export function ChoiceRow({ label, checked, single = false, color, ...props }) {
  const role = single ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={checked}
      className="min-h-11 flex-row items-center gap-3 py-2"
      {...props}
    >
      <Icon name={ICONS[role][checked ? 1 : 0]} tone={checked ? 'brand' : 'outline'} />
      {color && <View className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />}
      <Text className="min-w-0 flex-1">{label}</Text>
    </Touchable>
  );
}
