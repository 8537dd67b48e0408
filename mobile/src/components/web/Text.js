import { domProps, tagOf } from './domProps.js';

/** In a browser all text can be selected, and its size follows the browser's. */
export default function Text({ numberOfLines, selectable: _, allowFontScaling: __, ...props }) {
  const Tag = tagOf(props, 'span');
  const attributes = domProps(numberOfLines === 1 ? 'one-line' : numberOfLines ? 'some-lines' : '', props);
  if (numberOfLines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: numberOfLines };
  return <Tag {...attributes} />;
}
