import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

/** Prepares the runtime, and only then makes the app and shows it. */
export function mount(createApp) {
  preventAutoHideAsync();
  const app = createApp();
  registerRootComponent(() => app);
}
