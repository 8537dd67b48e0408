import { createElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { compileStyle } from '../../styles/compileStyle.js';

// react-native-web gives every element a dozen hooks for gestures and measuring, which slow each screen's opening.
// These are plain elements, styled in public/index.html, that take only the props named here.

const DOM_PROP = /^(children|role|id|lang|tabIndex|aria-.+)$/;
// What React DOM reads as React Native does. Any other style goes through react-native-web's compiler.
const SAME_IN_CSS =
  /^(top|left|(min|max)?(width|height)|padding(top|bottom|left|right)|\w*color|font(size|weight)|boxshadow|borderradius|flexgrow)$/i;
const TAGS = { main: 'main', navigation: 'nav' };

const tagOf = ({ role, 'aria-level': level }, other) => (role === 'heading' ? `h${level}` : (TAGS[role] ?? other));

/** React Native's props as those of an element with the classes `base`. `accessible` is for phones alone. */
export function domProps(base, { className = '', style, testID, accessible: _, ...props }) {
  const unknown = __DEV__ && Object.keys(props).find((name) => !DOM_PROP.test(name));
  if (unknown) throw new Error(`The web's views take no ${unknown}. Add it in views.web.js, or use React Native's.`);
  const isCss = !style || (!Array.isArray(style) && Object.keys(style).every((name) => SAME_IN_CSS.test(name)));
  const [classes, inline] = isCss ? ['', style || undefined] : compileStyle(style);
  return Object.assign(props, { className: `${base} ${className} ${classes}`, style: inline, 'data-testid': testID });
}

function MeasuredView({ onLayout, ...props }) {
  const element = useRef(null);
  const report = useEffectEvent(([{ target }]) => {
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = target;
    onLayout({ nativeEvent: { layout: { x, y, width, height } } });
  });
  useEffect(() => {
    const observer = new ResizeObserver((entries) => report(entries));
    observer.observe(element.current);
    return () => observer.disconnect();
  }, []);
  return <div ref={element} {...domProps('view', props)} />;
}

export const View = ({ onLayout, ...props }) =>
  onLayout ? (
    <MeasuredView onLayout={onLayout} {...props} />
  ) : (
    createElement(tagOf(props, 'div'), domProps('view', props))
  );

/** In a browser all text follows the browser's font size. */
export function BareText({ numberOfLines, selectable, allowFontScaling: _, ...props }) {
  const cut = numberOfLines === 1 ? 'one-line' : numberOfLines ? 'some-lines' : '';
  const attributes = domProps(selectable ? `${cut} select-text` : cut, props);
  if (numberOfLines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: numberOfLines };
  return createElement(tagOf(props, 'span'), attributes);
}

/** A browser keeps its own keyboard and paces its own scroll events. */
export function ScrollView({
  ref,
  horizontal,
  showsHorizontalScrollIndicator = true,
  contentContainerClassName = '',
  keyboardShouldPersistTaps: _taps,
  keyboardDismissMode: _dismissal,
  scrollEventThrottle: _throttle,
  onScroll,
  children,
  ...props
}) {
  const area = useRef(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x = 0, y = 0 }) => area.current.scrollTo(x, y) }), []);
  const report = ({ currentTarget: { scrollLeft: x, scrollTop: y } }) =>
    onScroll({ nativeEvent: { contentOffset: { x, y } } });

  const look = `view ${horizontal ? 'scrolls-across' : 'scrolls-down'} ${showsHorizontalScrollIndicator ? '' : 'no-bar'}`;
  return (
    <div ref={area} onScroll={onScroll && report} {...domProps(look, props)}>
      <div className={`view ${horizontal ? 'flex-row' : ''} ${contentContainerClassName}`}>{children}</div>
    </div>
  );
}
