import { TouchableRipple as PaperTouchableRipple } from 'react-native-paper';

/**
 * A checkbox or a radio button, by `role`, around one child. Paper's own tell a browser nothing of their state, and
 * react-native-web gives Space only to buttons.
 */
export function Choice({ label, checked, onPress, ...props }) {
  const pressOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return (
    <PaperTouchableRipple
      aria-label={label}
      aria-checked={checked}
      borderless
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      {...props}
    />
  );
}
