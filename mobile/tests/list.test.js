import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { List } from '../src/components/common/List.js';
import { settle } from './support/app.js';

const rows = Array.from({ length: 200 }, (_, row) => row);
const heightOf = (row) => 80 + ((row * 7) % 4) * 22;

/** FlashList shifts an empty view far below the rows, and a phone's scroll view moves by as much. */
const anchorTop = () =>
  screen
    .UNSAFE_getAllByType(View)
    .map((view) => StyleSheet.flatten(view.props.style))
    .find((style) => style?.height === 0 && style.top > 0)?.top ?? 0;

/** Resolves to the offset at which the scroll view comes to rest. */
async function scrollTo(y) {
  const before = anchorTop();
  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { x: 0, y } } });
  await settle();
  return anchorTop() === before ? y : scrollTo(y + anchorTop() - before);
}

test.each([15, 60, 100, 150])('a list that opens at row %d starts there, and scrolls up without jolts', async (row) => {
  jest
    .spyOn(require('@shopify/flash-list/dist/recyclerview/utils/measureLayout'), 'measureItemLayout')
    .mockImplementation((view) => ({ x: 0, y: 0, width: 390, height: heightOf(view.props.index) }));
  const list = createRef();
  render(
    <List
      ref={list}
      testID="list"
      data={rows}
      keyExtractor={String}
      initialScrollIndex={row}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );
  await settle(200);

  let offset = await scrollTo(ScrollView.prototype.scrollTo.mock.lastCall[0].y);
  fireEvent(screen.getByTestId('list'), 'scrollBeginDrag');
  const tops = [];
  while (tops.length < 7) {
    tops.push(list.current.getLayout(row).y - offset);
    offset = await scrollTo(offset - 100);
  }
  expect(Math.abs(tops[0])).toBeLessThan(heightOf(row));
  expect(tops).toEqual(tops.map((_, step) => expect.closeTo(tops[0] + 100 * step)));
});

test("a row's layout event that arrives after the list has shrunk does no harm", async () => {
  const listOf = (data) => <List data={data} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />;
  render(listOf(rows));
  await settle();
  const { onLayout } = screen.root.find(({ type, props }) => type === 'View' && props.index === 5).props;
  screen.rerender(listOf([0]));
  await settle();
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } })).not.toThrow();
  expect(screen.getByText('0')).toBeOnTheScreen();
});
