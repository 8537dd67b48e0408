import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../../store/toasts.js';
import { cardShadow } from '../../styles/spacing.js';
import { Button } from './Button.js';
import { Message } from './Message.js';

/** Shows the latest toast above the tab bar. It takes no taps but its action's. */
export function ToastHost() {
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
  return (
    <View
      className="absolute bottom-2 w-full max-w-dialog self-center px-3"
      style={{ pointerEvents: toast.action ? 'auto' : 'none' }}
    >
      <Message
        tone={toast.tone}
        style={cardShadow}
        action={toast.action && <Button kind="plain" label={toast.action.label} onPress={act} />}
      >
        {toast.text}
      </Message>
    </View>
  );
}
