import { useWindowDimensions } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { readingWidth } from '../../styles/spacing.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { View } from './views.js';

/** A suggestion under a screen's header, to follow or to dismiss. It is one line, with `detail` on a wide screen. */
export function HintBar({ icon, title, detail, onPress, onDismiss }) {
  const { t } = useLocale();
  const isWide = useWindowDimensions().width > readingWidth;
  return (
    <View className="flex-row items-center border-b border-line bg-brand-tint">
      <Touchable onPress={onPress} className="min-h-11 flex-1 flex-row items-center gap-3 py-1 pl-4">
        <Icon name={icon} size={18} tone="brand" />
        <Text size="sm" weight="semibold" tone="brand" className="shrink">
          {title}
        </Text>
        {isWide && (
          <Text size="sm" tone="soft" className="shrink">
            {detail}
          </Text>
        )}
      </Touchable>
      <IconButton icon="close" label={t('hints.dismiss')} onPress={onDismiss} />
    </View>
  );
}
