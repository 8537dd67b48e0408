import { useEffect, useRef } from 'react';

/** A browser finds the scrolling area itself. Where a reader goes on from the `top`, so does the keyboard. */
export function Reveal({ when, top = false, children }) {
  const element = useRef(null);
  useEffect(() => {
    if (!when) return;
    element.current.scrollIntoView({ block: top ? 'start' : 'nearest', inline: 'nearest' });
    if (top) element.current.focus({ preventScroll: true });
  }, [when, top]);
  return (
    <div
      ref={element}
      tabIndex={top ? -1 : undefined}
      className="view max-w-full scroll-mx-12 scroll-mt-3 outline-none"
    >
      {children}
    </div>
  );
}
