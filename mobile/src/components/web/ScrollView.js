import { useImperativeHandle, useRef } from 'react';
import { domProps } from './domProps.js';

/** A browser keeps its own keyboard and paces its own scroll events. */
export default function ScrollView({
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
