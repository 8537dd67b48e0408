import { useLayoutEffect } from 'react';

/** Gives a palette to class names. It is set on the whole page, since sheets are drawn outside the app's element. */
export function ClassColors({ palette, scheme, children }) {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    for (const [name, color] of Object.entries(palette)) style.setProperty(`--${name}`, color);
    style.colorScheme = scheme;
    document.querySelector('meta[name="theme-color"]').content = palette.bar;
  }, [palette, scheme]);
  return children;
}
