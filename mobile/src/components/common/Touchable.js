import { Pressable } from 'react-native';

// react-native-web presses on Space only for buttons, but a checkbox, radio or tab is expected to take it too.
const TAKES_SPACE = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ label, role = 'button', className = '', ...props }) {
  const onKeyDown = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    props.onPress?.();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      onKeyDown={TAKES_SPACE.has(role) ? onKeyDown : undefined}
      {...props}
    />
  );
}
