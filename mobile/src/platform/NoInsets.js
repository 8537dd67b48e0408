import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

/** For a library's component that pads itself by the safe area, where that is kept clear already. */
export const NoInsets = ({ children }) => <SafeAreaInsetsContext value={NONE}>{children}</SafeAreaInsetsContext>;
