import { domProps } from './views.web.js';

/** A real button, so that the browser handles touch, Enter and Space. */
export function Touchable({ label, role = 'button', disabled, onPress, ...props }) {
  return (
    <button
      type="button"
      role={role}
      aria-label={label}
      disabled={disabled}
      onClick={() => onPress()}
      {...domProps('view active:opacity-60', props)}
    />
  );
}
