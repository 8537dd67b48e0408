// The app tests run the source as Babel writes it for Jest. This runs what Metro ships: with inline requires, which
// change when a module runs, with the resolver's substitutions, and with NativeWind's and React's production code.
import { launchBundle } from './support/launchBundle.js';

const { sessions } = require('../../assets/program/snapshot.json');

let app;

/** Waits for `find(screen)` to give something. The app's first error ends the wait. */
async function until(find) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline;) {
    await new Promise((resolve) => setTimeout(resolve, 20));
    if (app.errors.length > 0) throw new Error(app.errors[0]);
    const found = find(app.screen);
    if (found) return found;
  }
  throw new Error(`Waited in vain for ${find}. The screen says: ${app.screen.text()}`);
}

const press = async (label) => app.screen.press(await until((screen) => screen.control(label)));

afterEach(() => app?.kill());

test('with no network it reaches the timeline from the bundled program, and a star is there after a restart', async () => {
  const storage = new Map();
  const { id } = sessions[0];
  const firstBlock = () => until((screen) => screen.firstDrawn(`block-${id}`));

  app = launchBundle(storage);
  expect((await firstBlock()).props.accessibilityLabel).not.toMatch(/starred/);
  app.screen.press(app.screen.byTestId(`block-${id}`));
  await press('Favorite');
  await until((screen) => screen.control('In favorites'));
  app.kill();

  app = launchBundle(storage);
  expect((await firstBlock()).props.accessibilityLabel).toMatch(/starred/);
  await press('My Folder');
  await until((screen) => screen.byTestId(`session-${id}`));
});
