import { createContext, createElement, memo, useContext, useEffect } from 'react';
import { reloadApp } from '../../platform/appCache.js';
import { Failure } from './Failure.js';
import { Skeleton } from './Skeleton.js';

// Not React.lazy: Suspense holds new content back for 300 ms after it has shown a fallback.

/** `{load, module, failed}`, where the module is launch/lateParts.js once it has loaded. */
export const LatePartsContext = createContext({});

const draw = (module, name, props) => <module.Themed>{createElement(module.parts[name](), props)}</module.Themed>;

/** A component of the late parts, whose place a `StandIn` keeps until they have loaded. */
export const latePart = (name, StandIn = () => null) =>
  memo(function LatePart(props) {
    const { module } = useContext(LatePartsContext);
    return module ? draw(module, name, props) : <StandIn {...props} />;
  });

/** A screen of the late parts, which asks for them at once. */
export const lateScreen = (name) =>
  function LateScreen(props) {
    const { load, module, failed } = useContext(LatePartsContext);
    useEffect(() => {
      if (!module) load();
    }, [load, module]);
    if (module) return draw(module, name, props);
    return failed ? <Failure onRetry={reloadApp} /> : <Skeleton />;
  };
