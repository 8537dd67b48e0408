import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/common/ErrorBoundary.js';
import { ThemeProvider } from './components/common/ThemeProvider.js';
import { View } from './components/common/views.js';
import { LocaleContext, createLocale } from './hooks/useLocale.js';
import { PrintingContext } from './hooks/usePrinting.js';
import { Launched } from './launch/Launched.js';
import { i18n } from './locales/i18n.js';
import { takeOverFromPage } from './platform/firstVisit.js';
import { watchPrinting } from './platform/printing.js';
import { InsetsProvider } from './platform/safeArea.js';
import { hideSplash } from './platform/system.js';
import { FirstVisitScreen } from './screens/FirstVisitScreen.js';
import { selectLaunchStage } from './store/launch.js';

function Stage() {
  const stage = useSelector(selectLaunchStage);
  useEffect(() => {
    if (stage !== 'reading') hideSplash();
  }, [stage]);
  if (stage === 'reading') return <View className="flex-1 bg-page" />;
  return stage === 'done' ? <Launched /> : <FirstVisitScreen failed={stage === 'failed'} />;
}

/** Outside the error boundary, so that the page's drawing never hides a failure. */
function TakeOver() {
  const stage = useSelector(selectLaunchStage);
  useLayoutEffect(() => {
    if (stage === 'done' || stage === 'failed') takeOverFromPage();
  }, [stage]);
  return null;
}

export function App({ store }) {
  const { t } = useTranslation(undefined, { i18n, useSuspense: false });
  const locale = useMemo(() => createLocale(t, i18n.language), [t]);
  const [printing, setPrinting] = useState(false);
  useLayoutEffect(() => watchPrinting(setPrinting), []);
  return (
    <Provider store={store}>
      <LocaleContext value={locale}>
        <PrintingContext value={printing}>
          <ThemeProvider>
            <InsetsProvider>
              <ErrorBoundary>
                <Stage />
              </ErrorBoundary>
              <TakeOver />
            </InsetsProvider>
          </ThemeProvider>
        </PrintingContext>
      </LocaleContext>
    </Provider>
  );
}
