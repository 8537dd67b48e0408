import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useHasOwnData } from '../../hooks/useHasOwnData.js';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { browserKind } from '../../platform/browser.js';
import { selectIsOffline } from '../../store/connection.js';
import { changeSetting, selectSetting } from '../../store/settings.js';
import { UnlockHint } from '../abstracts/UnlockHint.js';
import { HintBar } from '../common/HintBar.js';

const DISMISSED = { ios: 'homeScreenHintDismissed', inApp: 'inAppHintDismissed' };

/** One hint at a time. Moving to another browser comes before unlocking, which would have to be done there again. */
export function TimelineHint() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const browser = browserKind();
  const hasOwnData = useHasOwnData();
  const offline = useSelector(selectIsOffline);
  const dismissed = useSelector((state) => selectSetting(state, DISMISSED[browser]));

  // The Home Screen app starts empty, and cannot fill itself without a signal.
  const shouldMove = browser === 'inApp' || (browser === 'ios' && !hasOwnData && !offline);
  if (!shouldMove || dismissed) return !cramped && <UnlockHint />;
  return (
    <HintBar
      icon="phone-portrait-outline"
      title={t(`install.${browser}.hint`)}
      detail={!cramped && t(`install.${browser}.hintDetail`)}
      onPress={() => navigation.push('Install')}
      onDismiss={() => dispatch(changeSetting(DISMISSED[browser], true))}
    />
  );
}
