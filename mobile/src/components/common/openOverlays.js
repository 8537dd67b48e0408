import { useEffect, useEffectEvent } from 'react';

/** `{close, path}` for each open sheet or dialog, the topmost last. `path` is the browser's when it opened. */
export const openOverlays = [];

export function useOpenOverlay(onClose) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const overlay = { close: () => close(), path: globalThis.location?.pathname };
    openOverlays.push(overlay);
    return () => void openOverlays.splice(openOverlays.indexOf(overlay), 1);
  }, []);
}
