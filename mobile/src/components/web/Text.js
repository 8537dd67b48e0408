import { createElement } from 'react';
import { domProps, tagOf } from './domProps.js';

/** In a browser all text follows the browser's font size. */
export default function Text({ numberOfLines, selectable, allowFontScaling: _, ...props }) {
  const cut = numberOfLines === 1 ? 'one-line' : numberOfLines ? 'some-lines' : '';
  const attributes = domProps(selectable ? `${cut} select-text` : cut, props);
  if (numberOfLines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: numberOfLines };
  return createElement(tagOf(props, 'span'), attributes);
}
