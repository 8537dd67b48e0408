import { render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable.web.js';
import { BareText, ScrollView, View } from './views.web.js';

test.each([View, BareText, ScrollView, Touchable])("the web's %p refuses a prop that it would drop", (Component) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  expect(() => render(<Component onLongPress={() => {}} />)).toThrow('take no onLongPress');
});

test('the props that they know reach the element', () => {
  render(<BareText role="heading" aria-level={2} lang="ja" testID="title" numberOfLines={3} style={{ width: 9 }} />);
  expect(screen.toJSON()).toMatchObject({
    type: 'h2',
    props: { lang: 'ja', 'data-testid': 'title', style: { width: 9, WebkitLineClamp: 3 } },
  });
});
