import { useLocale } from '../../hooks/useLocale.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';
import { ScrollView, View } from './views.js';

/** A question. `actions` are Buttons' props, and Cancel comes after them. Every answer closes it. */
export function ConfirmDialog({ title, message, actions, onClose }) {
  const { t } = useLocale();
  const answer = (action) => () => {
    onClose();
    action.onPress();
  };
  return (
    <Overlay title={title} centered onClose={onClose}>
      <View className="z-10 w-full max-w-dialog shrink rounded-lg bg-surface">
        <ScrollView contentContainerClassName="gap-2 p-6">
          <Text heading size="lg" weight="bold" className="web:[word-break:auto-phrase]">
            {title}
          </Text>
          {message ? <Text tone="soft">{message}</Text> : null}
          <View className="mt-3 flex-col-reverse gap-2">
            <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
            {[...actions].reverse().map((action) => (
              <Button key={action.label} {...action} onPress={answer(action)} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
