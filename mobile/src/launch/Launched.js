import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { LatePartsContext } from '../components/common/latePart.js';
import { useLocale } from '../hooks/useLocale.js';
import { useProgram } from '../hooks/useProgram.js';
import { Navigator } from '../navigation/Navigator.js';
import { afterPaint } from '../platform/afterPaint.js';
import { loadFontsAtLaunch } from '../platform/appCache.js';
import { setPageBrand } from '../platform/pageBrand.js';
import { loadLateParts } from './loadLateParts.js';

const RETRY_MS = 10_000;

/** The app once it has a program: its first screen, then the late parts and the fonts, then the background work. */
export function Launched() {
  const dispatch = useDispatch();
  const [module, setModule] = useState(null);
  const [failed, setFailed] = useState(false);
  const load = useCallback(() => loadLateParts().then(setModule, () => setFailed(true)), []);
  const loadTheRest = useCallback(() => {
    afterPaint(load);
    afterPaint(loadFontsAtLaunch);
  }, [load]);
  useEffect(() => (module ? dispatch(module.startBackgroundWork()) : undefined), [dispatch, module]);
  // A first visit that lost its signal this early goes on saving once the signal is back.
  useEffect(() => {
    const timer = failed && !module ? setInterval(load, RETRY_MS) : undefined;
    return () => clearInterval(timer);
  }, [failed, module, load]);
  const { congress } = useProgram();
  const { language } = useLocale();
  useEffect(() => setPageBrand(congress, language), [congress, language]);

  const late = useMemo(() => ({ load, module, failed }), [load, module, failed]);
  return (
    <LatePartsContext value={late}>
      <Navigator onReady={loadTheRest} />
    </LatePartsContext>
  );
}
