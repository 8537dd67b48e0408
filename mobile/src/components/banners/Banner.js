import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

const GROUNDS = { danger: 'border-danger bg-danger-tint', warning: 'border-warning bg-warning-tint' };

/** One piece of news, to open or to mark read. `more` counts those of its kind that wait behind it. */
export function Banner({ tone, icon, heading, title, detail, more, readLabel, onOpen, onRead }) {
  const { t } = useLocale();
  const isCramped = useIsCramped();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${heading}: ${title}`), [heading, title]);
  return (
    <View role="alert" className={`border-t-2 web:print:hidden ${GROUNDS[tone]}`}>
      <View className="w-full max-w-reading flex-row items-center self-center pr-1">
        <Touchable onPress={onOpen} className="min-h-11 min-w-0 flex-1 flex-row items-center gap-3 py-2 pl-4">
          {!isCramped && <Icon name={icon} size={22} tone={tone} />}
          <View className="min-w-0 flex-1">
            <Text size="xs" weight="bold" tone={tone} numberOfLines={isCramped ? 1 : 2}>
              {more > 0 ? t('banners.andMore', { heading, more }) : heading}
            </Text>
            <Text size="sm" weight="bold" numberOfLines={isCramped || detail ? 1 : 2}>
              {title}
            </Text>
            {detail && !isCramped ? (
              <Text size="sm" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <IconButton icon="close" tone={tone} label={readLabel} onPress={onRead} />
      </View>
    </View>
  );
}
