import { useLayoutEffect, useRef } from 'react';

/** Of the rows in view, the first that moved along with most others. One that went elsewhere must not be followed. */
function steadiest(moves) {
  const company = ({ by }) => moves.filter((move) => move.by === by).length;
  return moves.reduce((best, move) => (company(move) > company(best) ? move : best), moves[0]);
}

/**
 * Keeps the rows in view where they are when others come or go above them. `list` is a ref to virtua's handle, whose
 * first item is the header, and `area` one to its scrolling element. A list at its top shows what is added there.
 */
export function useRowInPlace({ list, area, data, keyExtractor }) {
  const last = useRef(data);
  useLayoutEffect(() => {
    const [before, handle] = [last.current, list.current];
    last.current = data;
    if (before === data || !handle?.scrollOffset || !area.current.offsetParent) return;
    // Until it measures again, virtua still has the earlier rows' places.
    const offset = handle.scrollOffset;
    const [top, bottom] = [offset, offset + handle.viewportSize].map((edge) => handle.findItemIndex(edge) - 1);
    if (top < 0) return;
    const indexOf = new Map(data.map((row, index) => [keyExtractor(row, index), index]));
    const moves = before.slice(top, bottom + 1).flatMap((row, n) => {
      const [was, now] = [top + n, indexOf.get(keyExtractor(row, top + n))];
      return now === undefined ? [] : { was, by: now - was };
    });
    const move = steadiest(moves);
    if (move?.by) handle.scrollToIndex(move.was + move.by + 1, { offset: offset - handle.getItemOffset(move.was + 1) });
  });
}
