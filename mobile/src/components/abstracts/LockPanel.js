import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

export function LockPanel() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <View className="items-center gap-3 py-2">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-brand-tint">
        <Icon name="lock-closed" size={26} tone="brand" />
      </View>
      <Text weight="bold" className="text-center web:[word-break:auto-phrase]">
        {t('abstracts.prompt')}
      </Text>
      <Text size="sm" tone="soft" className="text-center web:[word-break:auto-phrase]">
        {t('abstracts.once')}
      </Text>
      <Touchable
        label={t('abstracts.enterPassword')}
        onPress={() => dispatch(openUnlockSheet())}
        className="min-h-12 flex-row items-center gap-2 self-stretch rounded border border-outline bg-page px-3"
      >
        <Icon name="key-outline" tone="brand" />
        <Text tone="soft" className="flex-1">
          {t('abstracts.enterPassword')}
        </Text>
        <Icon name="arrow-forward-circle" size={28} tone="brand" />
      </Touchable>
    </View>
  );
}
