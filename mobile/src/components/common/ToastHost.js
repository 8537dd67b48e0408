import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectToast, toastDismissed } from '../../store/toasts.js';
import { cardShadow } from '../../styles/spacing.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';
import { Message } from './Message.js';

/** Shows the latest toast above the tab bar. One without an action lets taps through, and one with it can be put away. */
export function ToastHost() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastDismissed()), toast.action || toast.tone === 'danger' ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  if (!toast) return null;

  const act = () => {
    dispatch(toastDismissed());
    toast.action.run();
  };
  const controls = toast.action && (
    <View className="max-w-full flex-row items-center">
      <View className="shrink">
        <Button kind="plain" label={toast.action.label} onPress={act} />
      </View>
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => dispatch(toastDismissed())} />
    </View>
  );
  return (
    <View
      className="absolute bottom-2 w-full max-w-dialog self-center px-3"
      style={{ pointerEvents: toast.action ? 'auto' : 'none' }}
    >
      <Message tone={toast.tone} style={cardShadow} action={controls}>
        {toast.text}
      </Message>
    </View>
  );
}
