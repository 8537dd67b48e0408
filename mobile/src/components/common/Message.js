import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './views.js';

const LOOKS = {
  info: { ground: 'bg-brand-tint', tone: 'brand', icon: 'information-circle' },
  success: { ground: 'bg-success-tint', tone: 'success', icon: 'checkmark-circle' },
  warning: { ground: 'bg-warning-tint', tone: 'warning', icon: 'warning' },
  danger: { ground: 'bg-danger-tint', tone: 'danger', icon: 'alert-circle' },
};

/** A short tinted message, which screen readers announce. `action` is a control to show after it. */
export function Message({ tone = 'info', action, children }) {
  const look = LOOKS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded px-3 ${look.ground}`}
    >
      <Icon name={look.icon} size={20} tone={look.tone} />
      <Text
        size="sm"
        weight="medium"
        tone={look.tone}
        className="shrink grow basis-32 py-3 web:[word-break:auto-phrase]"
      >
        {children}
      </Text>
      {action}
    </View>
  );
}
