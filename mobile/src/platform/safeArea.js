import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

export { useSafeAreaInsets as useInsets } from 'react-native-safe-area-context';

export const InsetsProvider = ({ children }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
);
