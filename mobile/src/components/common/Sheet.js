import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale.js';
import { readingWidth } from '../../styles/spacing.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/** Rises from the bottom on a phone, and is a dialog on a wide screen. Without `scroll` it is tall, for a List. */
export function Sheet({ title, visible, onClose, scroll = true, footer, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > readingWidth;
  if (!visible) return null;
  return (
    <Overlay title={title} centered={wide} onClose={onClose}>
      <View
        className={`z-10 w-full shrink bg-surface ${wide ? 'max-w-dialog rounded-lg' : 'rounded-t-lg'} ${scroll ? '' : 'grow'}`}
        style={{ paddingBottom: wide ? 0 : insets.bottom }}
      >
        <View className="flex-row items-center py-2 pl-4 pr-2">
          <Text heading size="lg" weight="bold" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 border-t border-line p-4">{footer}</View>}
      </View>
    </Overlay>
  );
}
