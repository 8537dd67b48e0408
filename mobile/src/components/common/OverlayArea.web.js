import { useSyncExternalStore } from 'react';

function watchViewport(listener) {
  const listening = new AbortController();
  for (const event of ['resize', 'scroll']) visualViewport.addEventListener(event, listener, listening);
  return () => listening.abort();
}

// A pinch narrows the view too, and the sheet must not shrink away from it.
const useViewport = (name) =>
  useSyncExternalStore(watchViewport, () => (visualViewport.scale < 1.01 ? visualViewport[name] : undefined));

/** The part of the window that the keyboard leaves. Safari lays its keyboard over the page, and does not resize it. */
export function OverlayArea({ children }) {
  const style = { top: useViewport('offsetTop'), height: useViewport('height') };
  return (
    <div className="view absolute inset-0" style={style}>
      {children}
    </div>
  );
}
