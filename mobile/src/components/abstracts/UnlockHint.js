import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { selectIsUnlocked } from '../../store/abstracts/slice.js';
import { changeSetting, selectSetting } from '../../store/settings.js';
import { HintBar } from '../common/HintBar.js';

// Holds a congress id, so that the next congress gets its hint.
const DISMISSED = 'unlockHintDismissedFor';

export function UnlockHint() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { congress, talks } = useProgram();
  const unlocked = useSelector(selectIsUnlocked);
  const dismissedFor = useSelector((state) => selectSetting(state, DISMISSED));
  if (unlocked || dismissedFor === congress.id || !talks.some((talk) => talk.hasAbstract)) return null;
  return (
    <HintBar
      icon="lock-closed-outline"
      title={t('abstracts.hint')}
      detail={t('abstracts.hintDetail')}
      onPress={() => dispatch(openUnlockSheet())}
      onDismiss={() => dispatch(changeSetting(DISMISSED, congress.id))}
    />
  );
}
