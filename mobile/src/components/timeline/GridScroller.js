import { createContext, useContext, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { View } from '../common/views.js';

const Offsets = createContext(null);

/** Keeps a label in view while the block around it scrolls by. It starts at `from`, and may travel `room` px. */
export function Pinned({ axis, from, room, children }) {
  const offset = useContext(Offsets)[axis];
  const travel = Math.max(1, room);
  const shift = offset.interpolate({
    inputRange: [from, from + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={{ transform: [axis === 'x' ? { translateX: shift } : { translateY: shift }] }}>
      {children}
    </Animated.View>
  );
}

/**
 * A grid of `width` by `height` that scrolls both ways beside its `gutter` and under its `header`, from position
 * `start`. A phone has no sideways sticky header, so the header follows the scroll on the UI thread.
 */
export function GridScroller({ ref, label, width, height, gutterWidth, header, gutter, start, onScroll, children }) {
  const vertical = useRef(null);
  const horizontal = useRef(null);
  const [offsets] = useState(() => ({ x: new Animated.Value(start.x), y: new Animated.Value(start.y) }));
  // An offset that no view uses is cut off from its scroll view, so the header holds on to y for the pinned titles.
  const [headerShift] = useState(() => [
    { translateX: Animated.multiply(offsets.x, -1) },
    { translateY: Animated.multiply(offsets.y, 0) },
  ]);
  const [firstOffsets] = useState(() => ({ x: { x: start.x, y: 0 }, y: { x: 0, y: start.y } }));
  const wanted = useRef({ ...start });

  // A scroll view stops at the size its content has so far, so the move is made again once that has changed.
  const moveX = () => horizontal.current?.scrollTo({ x: wanted.current.x, animated: false });
  const moveY = () => vertical.current?.scrollTo({ y: wanted.current.y, animated: false });
  useImperativeHandle(ref, () => ({
    scrollTo(position) {
      wanted.current = { ...position };
      moveX();
      moveY();
    },
  }));

  const follow = useMemo(() => {
    const along = (axis) =>
      Animated.event([{ nativeEvent: { contentOffset: { [axis]: offsets[axis] } } }], {
        useNativeDriver: true,
        listener: (event) => onScroll({ [axis]: event.nativeEvent.contentOffset[axis] }),
      });
    return { x: along('x'), y: along('y') };
  }, [offsets, onScroll]);

  return (
    <Offsets value={offsets}>
      <View aria-label={label} className="flex-1">
        <View className="overflow-hidden border-b border-line bg-surface" style={{ paddingLeft: gutterWidth }}>
          <View className="overflow-hidden">
            <Animated.View style={{ width, transform: headerShift }}>{header}</Animated.View>
          </View>
        </View>
        <Animated.ScrollView
          testID="timeline-down"
          ref={vertical}
          nestedScrollEnabled
          contentOffset={firstOffsets.y}
          scrollEventThrottle={16}
          onScroll={follow.y}
          onContentSizeChange={moveY}
        >
          <View className="flex-row" style={{ height }}>
            <View className="bg-surface" style={{ width: gutterWidth }}>
              {gutter}
            </View>
            <Animated.ScrollView
              testID="timeline-across"
              ref={horizontal}
              horizontal
              nestedScrollEnabled
              contentOffset={firstOffsets.x}
              scrollEventThrottle={16}
              onScroll={follow.x}
              onContentSizeChange={moveX}
            >
              <View style={{ width, height }}>{children}</View>
            </Animated.ScrollView>
          </View>
        </Animated.ScrollView>
      </View>
    </Offsets>
  );
}
