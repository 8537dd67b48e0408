import { useEffect } from 'react';

const DOUBLE_TAP_MS = 350;
/** In px. A finger does not come down twice on one spot. */
const FINGER = 24;

let last;

function describe({ target, clientX: x, clientY: y, timeStamp }) {
  const control = target.closest('button, [role]');
  return {
    x,
    y,
    timeStamp,
    layer: target.closest('[data-layer], [aria-modal]'),
    name: control?.getAttribute('aria-label'),
  };
}

/** The same control on the next screen, such as Back, may be tapped as quickly as one likes. */
function dropSecondTap(event) {
  // A key or a script has no place on the screen.
  if (event.detail === 0) return;
  const tap = describe(event);
  const reach = event.detail > 1 || matchMedia('(pointer: coarse)').matches ? FINGER : 0;
  const isSecond =
    last && tap.timeStamp - last.timeStamp < DOUBLE_TAP_MS && Math.hypot(tap.x - last.x, tap.y - last.y) <= reach;
  if (isSecond && tap.layer !== last.layer && !(tap.name && tap.name === last.name)) {
    event.preventDefault();
    event.stopPropagation();
  } else last = tap;
}

/** Drops the second half of a double tap whose first half brought another screen or sheet under the finger. */
export function DoubleTapGuard() {
  // However many guards there are, the page adds one listener once.
  useEffect(() => document.addEventListener('click', dropSecondTap, true), []);
  return null;
}
