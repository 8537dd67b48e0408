import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { View } from './views.js';

/** A suggestion under a screen's header, to follow or to dismiss. */
export function HintBar({ icon, title, detail, onPress, onDismiss }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center border-b border-line bg-brand-tint">
      <Touchable onPress={onPress} className="min-h-11 flex-1 flex-row items-center gap-3 py-1 pl-4">
        <Icon name={icon} size={18} tone="brand" />
        <View className="flex-1">
          <Text size="sm" weight="semibold" tone="brand">
            {title}
          </Text>
          {detail ? (
            <Text size="xs" tone="soft">
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton icon="close" label={t('abstracts.dismissHint')} onPress={onDismiss} />
    </View>
  );
}
