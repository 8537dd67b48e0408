// A phone has all its code in one bundle. The browser's version is beside this file.
export { ZoomableMap as LateMap } from './ZoomableMap.js';
