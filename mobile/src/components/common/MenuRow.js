import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row that leads somewhere. It brings its own padding: put it in a flush Card. */
export function MenuRow({ icon, title, detail, count, ...props }) {
  const narrow = useIsNarrow();
  return (
    <Touchable className="min-h-14 flex-row items-center gap-3 px-4 py-2" {...props}>
      {icon && !narrow && <Icon name={icon} />}
      <View className="flex-1">
        <Text weight="semibold" className="web:[word-break:auto-phrase]">
          {title}
        </Text>
        {detail ? (
          <Text size="sm" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <CountBadge count={count} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
