import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, tone = 'brand', disabled, ...props }) {
  return (
    <Touchable
      className="h-11 w-11 items-center justify-center rounded-full web:print:hidden"
      disabled={disabled}
      {...props}
    >
      <Icon name={icon} size={24} tone={disabled ? 'outline' : tone} />
    </Touchable>
  );
}
