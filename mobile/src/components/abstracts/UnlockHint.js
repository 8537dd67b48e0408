import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { selectIsUnlocked } from '../../store/abstracts/slice.js';
import { changeSetting, selectSetting } from '../../store/settings.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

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
    <View className="flex-row items-center border-b border-line bg-brand-tint">
      <Touchable
        onPress={() => dispatch(openUnlockSheet())}
        className="min-h-11 flex-1 flex-row items-center gap-3 py-1 pl-4"
      >
        <Icon name="lock-closed-outline" size={18} tone="brand" />
        <View className="flex-1">
          <Text size="sm" weight="semibold" tone="brand">
            {t('abstracts.hint')}
          </Text>
          <Text size="xs" tone="soft">
            {t('abstracts.hintDetail')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('abstracts.dismissHint')}
        onPress={() => dispatch(changeSetting(DISMISSED, congress.id))}
      />
    </View>
  );
}
