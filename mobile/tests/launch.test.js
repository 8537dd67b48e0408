import { act, screen } from '@testing-library/react-native';
import { loadBundledSnapshot } from '../assets/program/index.js';
import { loadLateParts } from '../src/launch/loadLateParts.js';
import { star } from '../src/store/folder/favorites.js';
import { launchApp, setClock } from './support/app.js';

jest.mock('../src/launch/loadLateParts.js', () => ({
  loadLateParts: jest.fn(jest.requireActual('../src/launch/loadLateParts.js').loadLateParts),
}));

test('the first timeline has its stars before any background work has run', async () => {
  const [opening] = loadBundledSnapshot().sessions;
  setClock(opening.start);
  const store = await launchApp();
  await act(() => store.dispatch(star('session', opening.id)));

  loadLateParts.mockReturnValue(new Promise(() => {}));
  await launchApp();
  expect(screen.getByTestId(`block-${opening.id}`)).toHaveAccessibleName(/starred$/);
});
