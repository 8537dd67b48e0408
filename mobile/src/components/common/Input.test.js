import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaletteContext } from '../../hooks/useColors.js';
import { palettes } from '../../styles/colors.js';
import { Input } from './Input.js';

const inputIn = (palette) => (
  <PaletteContext value={palette}>
    <Input label="Note" defaultValue="old" />
  </PaletteContext>
);

test('typing hands no text back to the field, and a change to dark mode hands back all that was typed', () => {
  render(inputIn(palettes.light));
  fireEvent.changeText(screen.getByLabelText('Note'), 'old, and an hour of notes');
  expect(screen.getByLabelText('Note').props.defaultValue).toBe('old');

  screen.rerender(inputIn(palettes.dark));
  expect(screen.getByLabelText('Note').props.defaultValue).toBe('old, and an hour of notes');
});
