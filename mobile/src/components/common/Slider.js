import NativeSlider from '@react-native-community/slider';
import { useColors } from '../../hooks/useColors.js';

/** Whole steps from 1 to `stops`. Not from 0, which the phones' slider takes for no value. */
export function Slider({ label, stops, value, valueText, onChange }) {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={1}
      maximumValue={stops}
      step={1}
      tapToSeek
      value={value}
      onValueChange={(stop) => onChange(Math.round(stop))}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.brand}
      style={{ height: 44 }}
    />
  );
}
