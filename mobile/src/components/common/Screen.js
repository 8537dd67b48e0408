import { shortNameOf } from '@congress/core/program/brand.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLogoBox } from '../../hooks/useLogoBox.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useInsets } from '../../platform/safeArea.js';
import { setPageTitle } from '../../platform/system.js';
import { selectIsOffline } from '../../store/connection.js';
import { IconButton } from './IconButton.js';
import { latePart } from './latePart.js';
import { OfflineBanner, OfflineText } from './OfflineBanner.js';
import { Text } from './Text.js';
import { View } from './views.js';

const Logo = latePart('Logo');

/**
 * Every screen's frame. A tab has no `back`, and shows the congress's logo there. Without a `title` it bears the
 * congress's name. `pageTitle` names the browser's tab, where it differs from `title`. A `compact` screen has a
 * banner of its own, and says that it is offline under its title.
 */
export function Screen({ title, pageTitle = title, subtitle, actions, back = true, compact = false, children }) {
  const { t, text, language } = useLocale();
  const { congress } = useProgram();
  const navigation = useNavigation();
  const insets = useInsets();
  const offline = useSelector(selectIsOffline);
  const narrow = useIsNarrow();
  const logoBox = useLogoBox(congress.logoUrl, 32, narrow ? 32 : 80);
  const name = shortNameOf(congress, language);
  const tabName = [pageTitle, text(congress, 'shortName')].filter(Boolean).join(' | ') || name;
  useFocusEffect(useCallback(() => setPageTitle(tabName), [tabName]));

  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View className="border-b-2 border-gold bg-surface" style={{ paddingTop: insets.top }}>
        <View className={`min-h-12 flex-row items-center gap-1 pr-1 ${back ? 'pl-1' : 'pl-4'}`}>
          {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
          {!back && logoBox && !(narrow && title) && (
            <View className="mr-1" style={logoBox}>
              <Logo url={congress.logoUrl} />
            </View>
          )}
          <View className="flex-1 py-1">
            <Text
              heading={1}
              size={narrow ? 'base' : 'lg'}
              weight="bold"
              tone="brand"
              numberOfLines={compact && (offline || narrow || subtitle) ? 1 : 2}
            >
              {title ?? name}
            </Text>
            {subtitle ? (
              <Text size="xs" tone="muted" aria-live="polite">
                {subtitle}
              </Text>
            ) : null}
            {offline && compact && <OfflineText numberOfLines={1} />}
          </View>
          {actions}
        </View>
      </View>
      {offline && !compact && <OfflineBanner />}
      {children}
    </View>
  );
}
