// Expo's loader of later scripts, without the rest of Expo.
import 'expo/src/Expo.fx';
import { createRoot } from 'react-dom/client';

/** Not through AppRegistry, which starts react-native-web's style and gesture systems before anything needs them. */
export const mount = (app) => createRoot(document.getElementById('root')).render(app);
