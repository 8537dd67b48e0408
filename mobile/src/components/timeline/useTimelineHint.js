import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useHasOwnData } from '../../hooks/useHasOwnData.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { browserKind } from '../../platform/browser.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { selectIsUnlocked } from '../../store/abstracts/slice.js';
import { selectIsOffline } from '../../store/connection.js';
import { changeSetting, selectSetting } from '../../store/settings.js';

const INSTALL_DISMISSED = { ios: 'homeScreenHintDismissed', inApp: 'inAppHintDismissed' };
// Holds a congress id, so that the next congress gets its hint.
const UNLOCK_DISMISSED = 'unlockHintDismissedFor';

function useInstallHint() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const browser = browserKind();
  const hasOwnData = useHasOwnData();
  const offline = useSelector(selectIsOffline);
  const dismissed = useSelector((state) => selectSetting(state, INSTALL_DISMISSED[browser]));
  // The Home Screen app starts empty, and cannot fill itself without a signal.
  const shouldMove = browser === 'inApp' || (browser === 'ios' && !hasOwnData && !offline);
  if (!shouldMove || dismissed) return null;
  return {
    icon: 'phone-portrait-outline',
    title: t(`hints.${browser}.title`),
    detail: t(`hints.${browser}.detail`),
    onPress: () => navigation.push('Install'),
    onDismiss: () => dispatch(changeSetting(INSTALL_DISMISSED[browser], true)),
  };
}

function useUnlockHint() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { congress, talks } = useProgram();
  const unlocked = useSelector(selectIsUnlocked);
  const dismissedFor = useSelector((state) => selectSetting(state, UNLOCK_DISMISSED));
  if (unlocked || dismissedFor === congress.id || !talks.some((talk) => talk.hasAbstract)) return null;
  return {
    icon: 'lock-closed-outline',
    word: t('program.unlock'),
    title: t('hints.unlock.title'),
    detail: t('hints.unlock.detail'),
    onPress: () => dispatch(openUnlockSheet()),
    onDismiss: () => dispatch(changeSetting(UNLOCK_DISMISSED, congress.id)),
  };
}

/** One hint at a time, or null. Moving to another browser comes before unlocking, which would have to be done there again. */
export function useTimelineHint() {
  const install = useInstallHint();
  const unlock = useUnlockHint();
  return install ?? unlock;
}
