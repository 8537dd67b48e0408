// The app's Metro settings, changed so that a web export takes the phones' files. Only tests use it.
const { existsSync } = require('node:fs');
const path = require('node:path');
const config = require('../../../mobile/metro.config.js');

const SOURCE = path.join(__dirname, '../../../mobile/src') + path.sep;
const APPEARANCE = path.join(__dirname, '../../../mobile/tests/support/browserAppearance.js');
// Paper's ripple for browsers has a function as its style, which NativeWind's phone runtime would drop.
const LIBRARIES = /[\\/](react-native-css-interop|react-native-paper)[\\/]/;

// The browser stands in for the device, so what calls native modules stays the web's. So do the slider, which is
// a native control, and the pinch, which the gesture library measures differently in a browser.
const staysWeb = (file) =>
  /^platform\/(?!safeArea)|\/Slider\.|pinchFocus/.test(file.slice(SOURCE.length).replaceAll('\\', '/'));

/** The file that a phone takes for an import, where a browser would take another. */
function phoneFile(file = '') {
  if (file.startsWith(SOURCE)) return !staysWeb(file) && file.replace(/\.web\.js$/, '.js');
  if (/react-native-web.*\WAppearance\Windex\.js$/.test(file)) return APPEARANCE;
  const native = file.replace(/\.js$/, '.native.js');
  return LIBRARIES.test(file) && existsSync(native) && native;
}

function resolveRequest(context, name, platform) {
  const isNativeWind = /^(nativewind|react-native-css-interop)(\/|$)|global\.css$/.test(name);
  const resolved = config.resolver.resolveRequest(context, name, isNativeWind ? 'ios' : platform);
  const filePath = phoneFile(resolved.filePath);
  return filePath ? { type: 'sourceFile', filePath } : resolved;
}

// NativeWind compiles the style sheet here, and for a phone into objects that its runtime applies.
const getTransformOptions = (entries, options, ...rest) =>
  config.transformer.getTransformOptions(entries, { ...options, platform: 'ios' }, ...rest);

module.exports = {
  ...config,
  resolver: { ...config.resolver, resolveRequest },
  transformer: { ...config.transformer, getTransformOptions },
};
