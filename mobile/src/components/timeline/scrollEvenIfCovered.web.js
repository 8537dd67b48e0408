const waiting = new WeakMap();

/** Chromium may drop a scroll on a covered screen, so there it is made again when the screen is uncovered. */
export function scrollEvenIfCovered(element, position) {
  waiting.get(element)?.disconnect();
  element.scrollTo(position.x, position.y);
  const covered = element.closest('[inert]');
  if (!covered) return;
  const observer = new MutationObserver(() => scrollEvenIfCovered(element, position));
  observer.observe(covered, { attributeFilter: ['inert'] });
  waiting.set(element, observer);
}
