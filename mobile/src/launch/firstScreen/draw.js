// Runs in the server, which draws the app's own timeline into the page of a first visit: see scripts/web/firstScreen.js.
import { MINUTE } from '@congress/core/time/clock.js';
import { layOutDay } from '@congress/core/timeline/layout.js';
import { DEFAULT_ZOOM, timelineScale } from '@congress/core/timeline/scale.js';
import { currentDay } from '@congress/core/timeline/today.js';
import { renderToStaticMarkup } from 'react-dom/server.edge';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';
import { PaletteContext } from '../../hooks/useColors.js';
import { LocaleContext, createLocale } from '../../hooks/useLocale.js';
import { i18n } from '../../locales/i18n.js';
import { Navigator } from '../../navigation/Navigator.js';
import { browserKind, drawFor } from '../../platform/browser.server.js';
import { programOpened, selectProgram } from '../../store/program/slice.js';
import { createStore } from '../../store/store.js';
import { congressPalette } from '../../styles/congressPalette.js';

/** The page's own script fits the columns to the real window. */
const PHONE = { width: 390, height: 844, scale: 1, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

/** Only the app has roles, labels and test ids. A button keeps its `data-name`, by which an early tap finds the app's. */
const asPicture = (html) =>
  html.replace(/<[a-z][^>]*>/g, (tag) =>
    tag
      .replace(tag.includes(' data-testid="') ? ' data-testid="' : ' aria-label="', ' data-name="')
      .replace(/ (role|aria-[a-z]+)="[^"]*"/g, ''),
  );

function drawScheme(scheme, store, language) {
  const palette = congressPalette(scheme, selectProgram(store.getState()).congress.color);
  const variables = Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
  const html = renderToStaticMarkup(
    <div lang={language} className="absolute inset-0 z-10 flex bg-page" style={variables}>
      <Provider store={store}>
        <LocaleContext value={createLocale(i18n.t, language)}>
          <PaletteContext value={palette}>
            <Navigator followsLinks={false} />
          </PaletteContext>
        </LocaleContext>
      </Provider>
    </div>,
  );
  return `<template id="first-${scheme}">${asPicture(html)}</template>`;
}

/** What early.js needs of the day's layout: its width in columns, and the top of each minute. */
function measureDay(program, today) {
  const scale = { ...timelineScale(DEFAULT_ZOOM, PHONE.width, 1), minWidth: 0 };
  const { start, end, width, topOf } = layOutDay(program, today ?? program.days[0], scale);
  const tops = Array.from({ length: (end - start) / MINUTE + 1 }, (_, minute) => topOf(start + minute * MINUTE));
  return { isToday: Boolean(today), start, tops: tops.map(Math.round), columns: width / scale.columnWidth };
}

/** The source of early.js, which the build fills in. */
export const earlyScript = process.env.EARLY_SCRIPT;

/**
 * Gives `screenFor(language, userAgent)`, the timeline as it is now: its `html`, and a `key` for its language and kind
 * of browser. Each is drawn once, and on a day of the congress once a minute, for the banner that says what is on.
 */
export function openFirstScreen(snapshot) {
  const store = createStore();
  store.dispatch(programOpened(snapshot));
  const program = selectProgram(store.getState());
  const drawn = new Map();

  return function screenFor(language, userAgent) {
    drawFor(userAgent);
    const browser = browserKind();
    const today = currentDay(program, Date.now());
    const minute = today && Math.floor(Date.now() / MINUTE);
    const key = `${language} ${browser}`;
    if (drawn.get(key)?.minute !== minute) {
      i18n.changeLanguage(language);
      const schemes = ['light', 'dark'].map((scheme) => drawScheme(scheme, store, language));
      const plan = renderToStaticMarkup(
        <template id="first-plan" data-plan={JSON.stringify({ browser, ...measureDay(program, today) })} />,
      );
      drawn.set(key, { key, minute, html: `${schemes.join('')}${plan}<script>window.firstVisit?.show()</script>` });
    }
    return drawn.get(key);
  };
}
