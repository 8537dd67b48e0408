import { createElement, memo, useEffect, useSyncExternalStore } from 'react';
import { Failure } from '../components/common/Failure.js';
import { Skeleton } from '../components/common/Skeleton.js';
import { reloadApp } from '../platform/appCache.js';
import { loadLateParts } from './loadLateParts.js';

// Not React.lazy: Suspense holds new content back for 300 ms after it has shown a fallback.

let state = {};
let loading;
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function publish(next) {
  state = next;
  for (const listener of listeners) listener();
}

export function startLoadingLateParts() {
  loading ??= loadLateParts().then(
    (module) => publish({ module }),
    () => {
      loading = null;
      publish({ failed: true });
    },
  );
}

const useLateParts = () => useSyncExternalStore(subscribe, () => state);

const draw = (module, name, props) => <module.Themed>{createElement(module.parts[name](), props)}</module.Themed>;

/** A component of lateParts.js, which draws nothing until they have loaded. */
export const latePart = (name) =>
  memo(function LatePart(props) {
    const { module } = useLateParts();
    return module ? draw(module, name, props) : null;
  });

/** A screen of lateParts.js, which asks for them at once. */
export const lateScreen = (name) =>
  function LateScreen(props) {
    const { module, failed } = useLateParts();
    useEffect(startLoadingLateParts, []);
    if (module) return draw(module, name, props);
    return failed ? <Failure onRetry={reloadApp} /> : <Skeleton />;
  };
