// React Native's Appearance for the phone-files build. react-native-web's has no setColorScheme.
const system = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set();
let chosen = 'unspecified';

const getColorScheme = () => (chosen === 'unspecified' ? (system.matches ? 'dark' : 'light') : chosen);
const announce = () => listeners.forEach((listener) => listener({ colorScheme: getColorScheme() }));
system.addEventListener('change', announce);

export default {
  getColorScheme,
  setColorScheme(scheme) {
    chosen = scheme;
    announce();
  },
  addChangeListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
