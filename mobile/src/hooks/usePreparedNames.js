import { prepareNameGroups } from '@congress/core/people/nameIndex.js';
import { useEffect } from 'react';
import { afterPaint } from '../platform/afterPaint.js';
import { inSlices } from '../store/inSlices.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** Sorts the name index in the background, for a screen that leads to it. */
export function usePreparedNames() {
  const program = useProgram();
  const { language } = useLocale();
  useEffect(() => {
    let wanted = true;
    afterPaint(() => inSlices(prepareNameGroups(program, language), () => wanted));
    return () => (wanted = false);
  }, [program, language]);
}
