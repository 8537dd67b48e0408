import { compileStyle } from './full.js';

// On the web, the app's own View, Text and ScrollView are the files beside this one (see metro.config.js).
// react-native-web gives every element a dozen hooks for gestures and measuring, which most never use. These draw a
// plain element instead, styled in public/index.html. A View with any other prop is still react-native-web's.

const PLAIN_PROP = /^(children|className|style|testID|role|id|tabIndex|onLayout|aria-.+)$/;
// What React DOM reads as React Native does. Any other style goes through react-native-web's compiler.
const SAME_IN_CSS =
  /^(top|left|(min|max)?(width|height)|padding(top|bottom|left|right)|\w*color|font(size|weight)|boxshadow)$/i;
const TAGS = { main: 'main', navigation: 'nav' };

const allKeys = (object, pattern) => Object.keys(object).every((key) => pattern.test(key));

export const isPlain = (props) => allKeys(props, PLAIN_PROP);

export function tagOf({ role, 'aria-level': level }, otherwise) {
  return role === 'heading' ? `h${level}` : (TAGS[role] ?? otherwise);
}

function compile(style) {
  const asItIs = !style || (!Array.isArray(style) && allKeys(style, SAME_IN_CSS));
  return asItIs ? ['', style || undefined] : compileStyle(style);
}

/** React Native's props as those of an element with the classes `base`. */
export function domProps(base, { className = '', style, testID, ...props }) {
  const [classes, inline] = compile(style);
  props.className = `${base} ${className} ${classes}`;
  props.style = inline;
  props['data-testid'] = testID;
  return props;
}
