import { render } from '@testing-library/react-native';
import { NativeModules, ScrollView } from 'react-native';
import { GridScroller, Pinned } from '../src/components/timeline/GridScroller.js';
import { settle } from './support/app.js';

const { addAnimatedEventToView, dropAnimatedNode } = NativeModules.NativeAnimatedModule;
const props = { width: 2000, height: 2000, gutterWidth: 40, start: { x: 0, y: 0 }, onScroll() {} };

test('both scroll positions stay on the UI thread after the last pinned title has left the grid', async () => {
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  const { rerender } = render(
    <GridScroller {...props}>
      <Pinned axis="y" from={0} room={600} />
    </GridScroller>,
  );
  await settle();
  rerender(<GridScroller {...props} />);
  await settle();

  const scrolled = addAnimatedEventToView.mock.calls.map(([, , mapping]) => mapping.animatedValueTag);
  expect(scrolled).toHaveLength(2);
  expect(dropAnimatedNode).toHaveBeenCalled();
  expect(dropAnimatedNode.mock.calls.flat().filter((node) => scrolled.includes(node))).toEqual([]);
});
