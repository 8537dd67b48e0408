import { Pressable } from 'react-native';

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ label, role = 'button', className = '', ...props }) {
  return <Pressable role={role} aria-label={label} className={`active:opacity-60 ${className}`} {...props} />;
}
