import { useEffect, useState } from 'react';
import { View } from './views.js';

// So that the one before it shows too.
const LEAD = 48;

/**
 * Scrolls its children into view while `when` is truthy, and again each time that it changes. It must lie directly in
 * the content of the ScrollView whose ref is `scroller`. With `top`, a reader goes on from there.
 */
export function Reveal({ scroller, when, top = false, children }) {
  const [place, setPlace] = useState(null);
  useEffect(() => {
    const lead = top ? 0 : LEAD;
    if (when && place) scroller.current?.scrollTo({ x: Math.max(0, place.x - lead), y: Math.max(0, place.y - lead) });
  }, [scroller, when, top, place]);
  return (
    <View className="max-w-full" onLayout={({ nativeEvent }) => setPlace(nativeEvent.layout)}>
      {children}
    </View>
  );
}
