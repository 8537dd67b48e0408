import { useEffect } from 'react';
import { ZOOM_STEP } from './mapView.js';

const PAN_KEYS = { ArrowLeft: [60, 0], ArrowRight: [-60, 0], ArrowUp: [0, 60], ArrowDown: [0, -60] };
const ZOOM_KEYS = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP, 0: 0 };

/** Lets the wheel, a trackpad pinch and the keyboard move the map in `frameRef`. */
export function useWheelAndKeys(frameRef, { zoom, pan }) {
  useEffect(() => {
    const frame = frameRef.current;
    function onWheel(event) {
      event.preventDefault();
      const { left, top } = frame.getBoundingClientRect();
      // A trackpad pinch arrives as small wheel steps with Ctrl held.
      const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
      zoom(factor, { x: event.clientX - left, y: event.clientY - top });
    }
    function onKeyDown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.key in PAN_KEYS) pan(...PAN_KEYS[event.key]);
      else if (event.key in ZOOM_KEYS) zoom(ZOOM_KEYS[event.key]);
      else return;
      event.preventDefault();
    }
    const listening = new AbortController();
    frame.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    frame.addEventListener('keydown', onKeyDown, { signal: listening.signal });
    return () => listening.abort();
  }, [frameRef, zoom, pan]);
}
