import { NavigationIndependentTree } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { Provider } from 'react-redux';
import { LatePartsContext } from '../components/common/latePart.js';
import { ThemeProvider } from '../components/common/ThemeProvider.js';
import { NotInDraftScreen } from '../screens/staff/NotInDraftScreen.js';
import { Navigator } from './Navigator.js';
import { PAGES, TABS } from './routes.js';

// The screens that show nothing but the program. Any other is about the device or its user.
const OF_THE_PROGRAM = [
  ...['Program', 'Search', 'People', 'More', 'Session', 'Talk', 'Person', 'Affiliation', 'Room', 'Category'],
  ...['Now', 'Guide', 'Picture', 'FloorMap', 'Exhibitors', 'Exhibitor', 'NotFound'],
];

const LEFT_OUT = Object.fromEntries(
  Object.keys({ ...TABS, ...PAGES })
    .filter((name) => !OF_THE_PROGRAM.includes(name))
    .map((name) => [name, () => NotInDraftScreen]),
);

/** The attendees' app on a `store` of `openDraftStore`, with a history of its own that leaves the address alone. */
export function DraftApp({ store }) {
  const late = useContext(LatePartsContext);
  const parts = useMemo(
    () => ({ ...late, module: { ...late.module, parts: { ...late.module.parts, ...LEFT_OUT } } }),
    [late],
  );
  return (
    <Provider store={store}>
      <LatePartsContext value={parts}>
        <ThemeProvider>
          <NavigationIndependentTree>
            <Navigator followsLinks={false} />
          </NavigationIndependentTree>
        </ThemeProvider>
      </LatePartsContext>
    </Provider>
  );
}
