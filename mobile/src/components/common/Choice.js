import { TouchableRipple as PaperTouchableRipple } from 'react-native-paper';

/** A checkbox or a radio button, by `role`, around one child. */
export function Choice({ label, checked, onPress, ...props }) {
  return (
    <PaperTouchableRipple aria-label={label} aria-checked={checked} borderless onPress={() => onPress()} {...props} />
  );
}
