import { createElement as create } from 'react';
import { jsx as reactJsx, jsxs as reactJsxs } from 'react/jsx-runtime';

// Takes the place of NativeWind's JSX runtime on the web (see metro.config.js). Tailwind's CSS is already in the page,
// so a class name only has to reach react-native-web as a compiled style. NativeWind's own runtime does the same by
// wrapping every component, and runs all of react-native-web at launch to do so.

const compiled = new Map();

function styleOf(className) {
  if (!compiled.has(className)) compiled.set(className, { $$css: true, [className]: className });
  return compiled.get(className);
}

function withStyles(type, props) {
  // react-native-web's components are objects. An HTML tag, or a function of ours, takes the class name as it is.
  if (typeof type !== 'object' || !(props.className || props.contentContainerClassName)) return props;
  const { className, contentContainerClassName, ...rest } = props;
  if (className) rest.style = [styleOf(className), props.style];
  if (contentContainerClassName)
    rest.contentContainerStyle = [styleOf(contentContainerClassName), props.contentContainerStyle];
  return rest;
}

export { Fragment, createElement } from 'react';
export const jsx = (type, props, key) => reactJsx(type, withStyles(type, props), key);
export const jsxs = (type, props, key) => reactJsxs(type, withStyles(type, props), key);
export const createInteropElement = (type, props, ...children) =>
  create(type, props && withStyles(type, props), ...children);
