import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useInsets } from '../../platform/safeArea.js';
import { setPageTitle } from '../../platform/system.js';
import { selectIsOffline } from '../../store/connection.js';
import { IconButton } from './IconButton.js';
import { OfflineBanner } from './OfflineBanner.js';
import { Text } from './Text.js';
import { View } from './views.js';

/** Every screen's frame. A tab has no `back`. `pageTitle` names the browser's tab, where it differs from `title`. */
export function Screen({ title, pageTitle = title, subtitle, actions, back = true, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const insets = useInsets();
  const offline = useSelector(selectIsOffline);
  const titleSize = useIsNarrow() ? 'base' : 'lg';
  useFocusEffect(useCallback(() => setPageTitle(pageTitle), [pageTitle]));

  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View className="border-b-2 border-gold bg-surface" style={{ paddingTop: insets.top }}>
        <View className={`min-h-12 flex-row items-center gap-1 pr-1 ${back ? 'pl-1' : 'pl-4'}`}>
          {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
          <View className="flex-1 py-1">
            <Text heading={1} size={titleSize} weight="bold" tone="brand" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text size="xs" tone="muted" aria-live="polite">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      {offline && <OfflineBanner />}
      {children}
    </View>
  );
}
