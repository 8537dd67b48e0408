import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import { preventAutoHideAsync } from 'expo-splash-screen';

preventAutoHideAsync();
