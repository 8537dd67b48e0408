import { lazy } from 'react';

// The gesture and animation libraries are larger than all other screens together, and only the map needs them.
export const LateMap = lazy(async () => ({ default: (await import('./ZoomableMap.js')).ZoomableMap }));
