import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useColorScheme } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/common/ErrorBoundary.js';
import { PaletteContext } from './hooks/useColors.js';
import { LocaleContext, createLocale } from './hooks/useLocale.js';
import { i18n } from './locales/i18n.js';
import { Navigator } from './navigation/Navigator.js';
import { hideSplash } from './platform/system.js';
import { FirstVisitScreen } from './screens/FirstVisitScreen.js';
import { selectLaunchStage } from './store/launch.js';
import { palettes } from './styles/colors.js';

// A browser gives no metrics in advance, and without some the provider draws nothing until it has measured.
const NO_INSETS = { insets: { top: 0, right: 0, bottom: 0, left: 0 }, frame: { x: 0, y: 0, width: 0, height: 0 } };

function Stage() {
  const stage = useSelector(selectLaunchStage);
  useEffect(() => {
    if (stage !== 'reading') hideSplash();
  }, [stage]);
  if (stage === 'reading') return <View className="flex-1 bg-splash" />;
  return stage === 'done' ? <Navigator /> : <FirstVisitScreen failed={stage === 'failed'} />;
}

export function App({ store }) {
  const { t } = useTranslation(undefined, { i18n, useSuspense: false });
  const locale = useMemo(() => createLocale(t, i18n.language), [t]);
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return (
    <Provider store={store}>
      <LocaleContext value={locale}>
        <PaletteContext value={palette}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <Stage />
            </ErrorBoundary>
          </SafeAreaProvider>
        </PaletteContext>
      </LocaleContext>
    </Provider>
  );
}
