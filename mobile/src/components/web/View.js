import { createElement, useEffect, useEffectEvent, useRef } from 'react';
import { domProps, isPlain, tagOf } from './domProps.js';
import { FullView } from './full.js';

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

export default function View(props) {
  if (!isPlain(props)) return <FullView {...props} />;
  if (props.onLayout) return <MeasuredView {...props} />;
  return createElement(tagOf(props, 'div'), domProps('view', props));
}
