import { ScrollView, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/** Asks before something that cannot be undone. `actions` are Buttons' props; Cancel is added after them. */
export function ConfirmDialog({ visible, title, message, actions, onClose }) {
  const { t } = useLocale();
  if (!visible) return null;
  return (
    <Overlay title={title} centered onClose={onClose}>
      <View className="z-10 w-full max-w-dialog shrink rounded-lg bg-surface">
        <ScrollView contentContainerClassName="gap-2 p-6">
          <Text heading size="lg" weight="bold">
            {title}
          </Text>
          {message ? <Text tone="soft">{message}</Text> : null}
          <View className="mt-3 flex-col-reverse gap-2">
            <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
            {[...actions].reverse().map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
