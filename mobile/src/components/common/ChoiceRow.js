import { Choice } from './Choice.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './views.js';

const ICONS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

/** A checkbox with its label or, when `single`, a radio button. */
export function ChoiceRow({ label, checked, single = false, color, onPress }) {
  const role = single ? 'radio' : 'checkbox';
  return (
    <Choice role={role} label={label} checked={checked} onPress={onPress}>
      <View className="min-h-11 flex-row items-center gap-3 py-2">
        <Icon name={ICONS[role][checked ? 1 : 0]} tone={checked ? 'brand' : 'outline'} />
        {color && <View className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />}
        <Text className="min-w-0 flex-1">{label}</Text>
      </View>
    </Choice>
  );
}
