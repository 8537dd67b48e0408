import { useRef } from 'react';
import { ScrollPage } from './ScrollPage.js';
import { View } from './views.js';

/**
 * A ScrollPage whose children stay in place when its `head`, mostly scrolled away, changes height. Only some browsers
 * would see to that themselves, so their own anchoring is turned off.
 */
export function ReadingPage({ head, children }) {
  const page = useRef(null);
  const last = useRef({ offset: 0, height: 0 });

  function keepPlace({ nativeEvent: { layout } }) {
    // A covered screen measures nothing on the web.
    if (layout.height === 0) return;
    const { offset, height } = last.current;
    last.current.height = layout.height;
    if (height === 0 || height === layout.height || offset < height / 2) return;
    last.current.offset += layout.height - height;
    page.current.scrollTo({ y: last.current.offset, animated: false });
  }

  return (
    <ScrollPage
      ref={page}
      className="web:[overflow-anchor:none]"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (last.current.offset = nativeEvent.contentOffset.y)}
    >
      <View className="gap-4" onLayout={keepPlace}>
        {head}
      </View>
      {children}
    </ScrollPage>
  );
}
