import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { showToast } from '../../store/toasts.js';
import { Text } from './Text.js';

/** A link inside a Text. A tablet may have no app for a phone number or an email. */
export function Link({ href, children }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const open = () => Linking.openURL(href).catch(() => dispatch(showToast({ text: t('common.noAppForLink') })));
  return (
    <Text role="link" tone="brand" className="underline" onPress={open}>
      {children}
    </Text>
  );
}
