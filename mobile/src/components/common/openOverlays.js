import { useEffect, useEffectEvent } from 'react';
import { ensureBackStep } from '../../platform/backStep.js';

/** `{close, path}` for each open sheet or dialog, the topmost last. `path` is the browser's when it opened. */
export const openOverlays = [];

export function useOpenOverlay(onClose) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const overlay = { close: () => close(), path: globalThis.location?.pathname };
    ensureBackStep();
    openOverlays.push(overlay);
    return () => void openOverlays.splice(openOverlays.indexOf(overlay), 1);
  }, []);
}
