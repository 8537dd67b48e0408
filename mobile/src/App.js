import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/common/ErrorBoundary.js';
import { View } from './components/common/views.js';
import { PaletteContext } from './hooks/useColors.js';
import { LocaleContext, createLocale } from './hooks/useLocale.js';
import { Launched } from './launch/Launched.js';
import { i18n } from './locales/i18n.js';
import { InsetsProvider } from './platform/safeArea.js';
import { hideSplash } from './platform/system.js';
import { FirstVisitScreen } from './screens/FirstVisitScreen.js';
import { selectLaunchStage } from './store/launch.js';
import { palettes } from './styles/colors.js';

function Stage() {
  const stage = useSelector(selectLaunchStage);
  useEffect(() => {
    if (stage !== 'reading') hideSplash();
  }, [stage]);
  if (stage === 'reading') return <View className="flex-1 bg-splash" />;
  return stage === 'done' ? <Launched /> : <FirstVisitScreen failed={stage === 'failed'} />;
}

export function App({ store }) {
  const { t } = useTranslation(undefined, { i18n, useSuspense: false });
  const locale = useMemo(() => createLocale(t, i18n.language), [t]);
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return (
    <Provider store={store}>
      <LocaleContext value={locale}>
        <PaletteContext value={palette}>
          <InsetsProvider>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <Stage />
            </ErrorBoundary>
          </InsetsProvider>
        </PaletteContext>
      </LocaleContext>
    </Provider>
  );
}
