import { useLayoutEffect } from 'react';

/** Gives a palette to class names. It is set on the whole page, since sheets are drawn outside the app's element. */
export function ClassColors({ palette, scheme, children }) {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    const meta = document.querySelector('meta[name="theme-color"]');
    const [css, color] = [style.cssText, meta.content];
    for (const [name, value] of Object.entries(palette)) style.setProperty(`--${name}`, value);
    style.colorScheme = scheme;
    meta.content = palette.bar;
    // A draft's colors lie over the app's only while it is looked through.
    return () => {
      style.cssText = css;
      meta.content = color;
    };
  }, [palette, scheme]);
  return children;
}
