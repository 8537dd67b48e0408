import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectToast, toastDismissed } from '../../store/toasts.js';
import { dialogWidth, spacing } from '../../styles/spacing.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { Message } from './Message.js';
import { View } from './views.js';

// Paper's bar pads itself by the safe area, which the tab bar keeps clear already.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const styles = StyleSheet.create({
  place: { maxWidth: dialogWidth, alignSelf: 'center', paddingHorizontal: spacing[1] },
  bar: { minHeight: 0 },
  content: { marginHorizontal: 0, marginVertical: 0 },
  untouchable: { pointerEvents: 'none' },
});

/** Shows the latest toast above the tab bar. One without an action lets taps through, and one with it can be put away. */
export function ToastHost() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  if (!toast) return null;

  const dismiss = () => dispatch(toastDismissed());
  const act = (action) => {
    dismiss();
    action.run();
  };
  const controls = toast.action && (
    <View className="max-w-full flex-row flex-wrap items-center justify-end">
      {[toast.action].flat().map((action) => (
        <Button key={action.label} compact kind="plain" label={action.label} onPress={() => act(action)} />
      ))}
      <IconButton icon="close" label={t('common.dismiss')} onPress={dismiss} />
    </View>
  );
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <PaperSnackbar
        key={toast.id}
        visible
        duration={toast.action || toast.tone === 'danger' ? 8000 : 3500}
        onDismiss={dismiss}
        elevation={1}
        // The Message is a live region itself.
        accessibilityLiveRegion="none"
        wrapperStyle={styles.place}
        style={styles.bar}
        contentStyle={[styles.content, !toast.action && styles.untouchable]}
      >
        <Message tone={toast.tone} action={controls}>
          {toast.text}
        </Message>
      </PaperSnackbar>
    </SafeAreaInsetsContext>
  );
}
