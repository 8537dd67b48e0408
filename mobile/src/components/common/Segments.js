import { View } from 'react-native';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One choice out of a few, side by side. They wrap when the text is large. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap overflow-hidden rounded bg-sunken">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow items-center justify-center rounded px-3 py-1 ${chosen ? 'bg-brand' : 'bg-sunken'}`}
          >
            <Text size="sm" weight="semibold" tone={chosen ? 'on-brand' : 'soft'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
