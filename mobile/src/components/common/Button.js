import {
  ActivityIndicator as PaperActivityIndicator,
  TouchableRipple as PaperTouchableRipple,
} from 'react-native-paper';
import { useColors } from '../../hooks/useColors.js';
import { radii } from '../../styles/spacing.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './views.js';

const KINDS = {
  primary: { ground: 'brand', tone: 'on-brand' },
  secondary: { ground: 'brand-tint', tone: 'brand' },
  plain: { tone: 'brand' },
  danger: { ground: 'danger-tint', tone: 'danger' },
};

/**
 * Paper's ripple around a label of our own, since Paper's Button cuts its label to one line at large text sizes.
 * `compact` ones are as tall, and narrow enough for three in a row.
 */
export function Button({
  label,
  icon,
  kind = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  onPress,
  ...props
}) {
  const colors = useColors();
  const { ground, tone } = KINDS[kind];
  return (
    <PaperTouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={{
        borderRadius: radii.DEFAULT,
        backgroundColor: colors[ground],
        opacity: disabled ? 0.5 : 1,
        maxWidth: '100%',
      }}
      {...props}
    >
      <View
        className={`min-h-11 min-w-11 flex-row items-center justify-center py-2 ${compact ? 'gap-1 px-1.5' : 'gap-2 px-4'}`}
      >
        {busy && <PaperActivityIndicator size={18} color={colors[tone]} aria-hidden />}
        {!busy && icon && <Icon name={icon} size={18} tone={tone} />}
        <Text
          size={compact ? 'sm' : 'base'}
          weight="semibold"
          tone={tone}
          className="shrink text-center web:[word-break:auto-phrase]"
        >
          {label}
        </Text>
      </View>
    </PaperTouchableRipple>
  );
}
