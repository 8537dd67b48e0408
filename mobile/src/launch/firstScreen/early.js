// The few lines in a served page's head. On a first visit they start the downloads, and show the timeline that the
// server drew until the app takes over. platform/firstVisit.web.js is the app's side.
import { MINUTE } from '@congress/core/time/clock.js';
import { DEFAULT_ZOOM, nowMargin, timelineScale } from '@congress/core/timeline/scale.js';
import { STORAGE_FORMAT } from '../../constants/storage.js';
import { afterPaint } from '../../platform/afterPaint.js';
import { browserKind } from '../../platform/browser.js';
import { browserFontScale } from '../../platform/system.js';

/** After this the app asks for the program itself, and can tell a slow link from a dead one. */
const PATIENCE_MS = 20_000;

const preload = (href) =>
  new Promise((done) => {
    const link = { rel: 'preload', as: 'script', href, onload: done, onerror: done };
    document.head.append(Object.assign(document.createElement('link'), link));
  });

/** Gives the program's text, or null. The hash shows that these are the bytes that the server checked. */
function download({ integrity, script }) {
  const program = fetch('/program/snapshot', { integrity, signal: AbortSignal.timeout?.(PATIENCE_MS) })
    .then((reply) => reply.text())
    .catch(() => null);
  // The other screens follow with no pause, and no sooner, since all share one link.
  Promise.all([program, preload(script)]).then(() => {
    for (const { href } of document.querySelectorAll('link[href*="/__common-"], link[href*="/lateParts-"]'))
      preload(href);
  });
  return program;
}

const edge = (grid, name) => parseFloat(grid.style.getPropertyValue(name));

function fitColumns(grid, { columns }) {
  const gutter = edge(grid, '--gutter');
  const viewWidth = grid.offsetWidth - gutter;
  const width = Math.max(viewWidth, columns * timelineScale(DEFAULT_ZOOM, viewWidth, 1).columnWidth);
  const factor = width / (parseFloat(grid.firstChild.style.width) - gutter);
  if (factor === 1) return;
  for (const row of grid.children) {
    row.style.width = `${gutter + width}px`;
    row.lastChild.style.width = `${width}px`;
  }
  for (const { style } of grid.querySelectorAll('.absolute[style*="width"]')) {
    for (const side of ['left', 'width']) style[side] = `${parseFloat(style[side]) * factor}px`;
  }
}

function scrollToNow(grid, { isToday, start, tops }) {
  const minutes = (Date.now() - start) / MINUTE;
  const [top, next] = tops.slice(minutes);
  if (minutes < 0 || !(next || isToday)) return;
  const margin = nowMargin({ height: grid.offsetHeight - edge(grid, '--header') });
  grid.scrollTop = next ? top + (next - top) * (minutes % 1) - margin : grid.scrollHeight;
}

/** Shows the server's drawing, unless the app's would differ. Gives the function that hands over to the app. */
function showScreen() {
  const plan = JSON.parse(document.getElementById('first-plan').dataset.plan);
  if (browserFontScale() !== 1 || innerWidth < 320 || browserKind() !== plan.browser) return undefined;
  const scheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const screen = document.getElementById(`first-${scheme}`).content.firstChild;
  Object.assign(screen, { id: 'first-screen' }).setAttribute('aria-hidden', true);
  document.body.append(screen);
  const grid = screen.querySelector('[data-name="timeline"]');
  fitColumns(grid, plan);
  scrollToNow(grid, plan);
  const openedAt = grid.scrollTop;

  let tapped;
  screen.onclick = ({ target }) => {
    tapped?.style.removeProperty('opacity');
    tapped = target.closest('button');
    tapped?.style.setProperty('opacity', 0.6);
  };

  return () => {
    const { scrollLeft, scrollTop } = grid;
    screen.remove();
    if (scrollLeft || scrollTop !== openedAt)
      document.querySelector('[data-testid="timeline"]')?.scrollTo(scrollLeft, scrollTop);
    const name = tapped?.dataset.name ?? tapped?.textContent;
    const isTapped = (button) =>
      [button.dataset.testid, button.getAttribute('aria-label'), button.textContent].includes(name);
    const findTapped = () => [...document.querySelectorAll('button')].find(isTapped);
    const repeatTap = () => findTapped()?.click();
    // A column that was scrolled to takes the app one more frame to draw.
    if (name) afterPaint(() => (findTapped() ? repeatTap() : afterPaint(repeatTap)));
  };
}

// A device that has been here has a program and settings of its own, which the server's drawing would contradict.
if (!Object.keys(localStorage).some((key) => key.startsWith(STORAGE_FORMAT))) {
  const visit = { program: download(document.currentScript.dataset), show: () => (visit.handOver = showScreen()) };
  window.firstVisit = visit;
}
