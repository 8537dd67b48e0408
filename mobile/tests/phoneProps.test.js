// What only a phone's own views read, and so no browser shows.
import { render, screen } from '@testing-library/react-native';
import { Image, Modal } from 'react-native';
import { Overlay } from '../src/components/common/Overlay.js';
import { ProgramImage } from '../src/components/guide/ProgramImage.js';

jest.mock('../src/hooks/useLocale.js', () => ({ useLocale: () => ({}) }));

test('sheets and dialogs turn with an iPhone', () => {
  render(<Overlay title="Tags" />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});

test.each([
  [{ width: 5900, height: 4200 }, 'none'],
  [{ width: 8192, height: 8192 }, 'scale'],
  [undefined, 'scale'],
])('Android decodes an image that zooms to %j with the method %s', (zoomSize, method) => {
  render(<ProgramImage source={{ uri: 'file:///map.png' }} zoomSize={zoomSize} />);
  expect(screen.UNSAFE_getByType(Image).props.resizeMethod).toBe(method);
});
