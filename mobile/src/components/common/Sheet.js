import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useInsets } from '../../platform/safeArea.js';
import { readingWidth } from '../../styles/spacing.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';
import { ScrollView, View } from './views.js';

/** Asked in the footer, since a dialog over a sheet would hide what it is about. */
function DiscardQuestion({ onDiscard, onCancel }) {
  const { t } = useLocale();
  return (
    <>
      <Text role="alert" weight="bold">
        {t('common.discardQuestion')}
      </Text>
      <ButtonRow>
        <Button kind="danger" label={t('common.discard')} onPress={onDiscard} />
        <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
      </ButtonRow>
    </>
  );
}

/**
 * Rises from the bottom on a phone, and is a dialog on a wide screen. Without `scroll` it is tall, for a List.
 * While it holds `unsaved` input, it asks before it closes.
 */
export function Sheet({ title, onClose, unsaved = false, scroll = true, footer, children }) {
  const { t } = useLocale();
  const insets = useInsets();
  const wide = useWindowDimensions().width > readingWidth;
  const cramped = useIsCramped();
  const [isAsking, setAsking] = useState(false);
  if (isAsking && !unsaved) setAsking(false);
  const footerScrolls = scroll && cramped && !isAsking;

  function close() {
    if (!unsaved) return onClose();
    Keyboard.dismiss();
    return setAsking(true);
  }

  return (
    <Overlay title={title} centered={wide} onClose={close}>
      <View
        className={`z-10 w-full shrink bg-surface ${wide ? 'max-w-dialog rounded-lg' : 'rounded-t-lg'} ${scroll ? '' : 'grow'}`}
        style={{ paddingBottom: wide ? 0 : insets.bottom }}
      >
        <View className="flex-row items-center py-2 pl-4 pr-2">
          <Text heading size="lg" weight="bold" className="flex-1 web:[word-break:auto-phrase]">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={close} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
            {children}
            {footerScrolls && footer}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {(footer || isAsking) && !footerScrolls && (
          <>
            <PaperDivider bold />
            <View className="gap-2 p-4">
              {isAsking ? <DiscardQuestion onDiscard={onClose} onCancel={() => setAsking(false)} /> : footer}
            </View>
          </>
        )}
      </View>
    </Overlay>
  );
}
