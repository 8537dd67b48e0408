import { getPathFromState, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { openOverlays } from '../components/common/openOverlays.js';
import { passBackStep } from '../platform/backStep.web.js';
import { linkConfig } from './routes.js';

/**
 * While a sheet or a dialog is open, the browser's Back closes it and the screen stays. A page cannot refuse the step,
 * so it is hidden from the navigator and then retraced.
 */
export function useBackClosesOverlay() {
  const root = useContext(NavigationContainerRefContext);
  useEffect(() => {
    const listening = new AbortController();
    let steps = 1;
    let returningTo;
    function onTraverse(event) {
      if (returningTo === location.pathname) event.stopImmediatePropagation();
      const wasReturning = Boolean(returningTo);
      returningTo = undefined;
      const overlay = openOverlays.at(-1);
      if (!overlay) passBackStep();
      const shown = new URL(getPathFromState(root.getRootState(), linkConfig), location.origin).pathname;
      // The navigator also walks the history itself, after it has left the screen.
      if (wasReturning || overlay?.path !== shown) return;
      event.stopImmediatePropagation();
      returningTo = shown;
      history.go(steps);
      overlay.close();
    }
    // Where the browser says how far it went, Forward and a jump are retraced too.
    const count = ({ from }) => (steps = from.index - window.navigation.currentEntry.index);
    window.navigation?.addEventListener('currententrychange', count, { signal: listening.signal });
    addEventListener('popstate', onTraverse, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [root]);
}
