import { useColors } from '../../hooks/useColors.js';
import { radii } from '../../styles/spacing.js';
import { Choice } from './Choice.js';
import { Text } from './Text.js';
import { View } from './views.js';

/** One choice out of a few, side by side. They wrap when the text is large, where Paper's SegmentedButtons cut it. */
export function Segments({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap overflow-hidden rounded bg-sunken">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Choice
            key={option.value}
            role="radio"
            label={option.label}
            checked={chosen}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, borderRadius: radii.DEFAULT, backgroundColor: colors[chosen ? 'brand' : 'sunken'] }}
          >
            <View className="min-h-11 grow items-center justify-center px-3 py-1">
              <Text size="sm" weight="semibold" tone={chosen ? 'on-brand' : 'soft'}>
                {option.label}
              </Text>
            </View>
          </Choice>
        );
      })}
    </View>
  );
}
