import { useProgram } from './useProgram.js';

/** The size of a logo that is `height` high, and at most `maxWidth` wide, known before the picture loads. */
export function useLogoBox(url, height, maxWidth) {
  const size = useProgram().imageSizes[url];
  return size && { height, width: Math.min(maxWidth, Math.max(height, (height * size.width) / size.height)) };
}
