import { prepareLookups } from '@congress/core/program/prepare.js';
import { useEffect } from 'react';
import { Button } from '../components/common/Button.js';
import { Input } from '../components/common/Input.js';
import { Overlay } from '../components/common/Overlay.js';
import { prepareFonts } from '../platform/prepareFonts.js';
import { inSlices } from '../store/inSlices.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** In ms, so that what a launch or an update has set going comes first. */
const REST = 1000;
/** In ms. It leaves room in each frame for scrolling. */
const SLICE = 6;

function* prepare(program, language) {
  // Metro runs a module, and the libraries behind it, when its export is first read.
  yield Button;
  yield Overlay;
  yield Input;
  yield* prepareFonts(program);
  yield* prepareLookups(program, language);
}

/** Does in the background what would otherwise slow the first opening of each screen. */
export function usePreparedScreens() {
  const program = useProgram();
  const { language } = useLocale();
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(() => inSlices(prepare(program, language), () => wanted, SLICE), REST);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [program, language]);
}
