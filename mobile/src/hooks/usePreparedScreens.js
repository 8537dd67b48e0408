import { preparePeople, prepareRecords } from '@congress/core/program/prepare.js';
import { splitSections } from '@congress/core/text/sections.js';
import { useEffect } from 'react';
import { Button } from '../components/common/Button.js';
import { Input } from '../components/common/Input.js';
import { MenuRow } from '../components/common/MenuRow.js';
import { Overlay } from '../components/common/Overlay.js';
import { Sheet } from '../components/common/Sheet.js';
import { i18n } from '../locales/i18n.js';
import { prepareFonts } from '../platform/prepareFonts.js';
import { inSlices } from '../utils/inSlices.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** In ms, so that what a launch or an update has set going comes first. */
const REST = 200;
/** In ms, for the long part. It leaves room in each frame for scrolling. */
const SLICE = 6;

function* prepareFirstTap(program, language) {
  // Metro runs a module, and the libraries behind it, when its export is first read.
  yield Button;
  yield Overlay;
  yield Sheet;
  yield Input;
  yield MenuRow;
  yield* prepareRecords(program);
  yield* prepareFonts(program, JSON.stringify(i18n.getDataByLanguage(language)));
  // A pattern is compiled when it first runs, and that of the abstracts' headings is long.
  yield splitSections('【目的】');
}

async function prepare(program, language, isWanted) {
  await inSlices(prepareFirstTap(program, language), isWanted);
  await inSlices(preparePeople(program, language), isWanted, SLICE);
}

/** Does in the background what would otherwise slow the first opening of each screen. */
export function usePreparedScreens() {
  const program = useProgram();
  const { language } = useLocale();
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(() => prepare(program, language, () => wanted), REST);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [program, language]);
}
