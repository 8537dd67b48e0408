import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { suggestsHomeScreen } from '../../platform/appCache.js';
import { changeSetting, selectSetting } from '../../store/settings.js';
import { IconButton } from '../common/IconButton.js';
import { Message } from '../common/Message.js';

export function HomeScreenHint() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const dismissed = useSelector((state) => selectSetting(state, 'homeScreenHintDismissed'));
  if (dismissed || !suggestsHomeScreen()) return null;
  const dismiss = () => dispatch(changeSetting('homeScreenHintDismissed', true));
  return (
    <Message action={<IconButton icon="close" label={t('common.close')} onPress={dismiss} />}>
      {t('shell.offline.homeScreen')}
    </Message>
  );
}
