import { domProps } from '../web/domProps.js';

/** A real button, so that the browser handles touch, Enter and Space. */
export function Touchable({ label, role = 'button', onPress, ...props }) {
  return (
    <button
      type="button"
      role={role}
      aria-label={label}
      onClick={() => onPress()}
      {...domProps('view active:opacity-60', props)}
    />
  );
}
