import { Image } from 'react-native';
import { useImageSource } from '../../hooks/useImageSource.js';
import { palettes } from '../../styles/colors.js';
import { View } from './views.js';

// A logo is drawn for white paper, whatever the app's theme.
const PAPER = { backgroundColor: palettes.light.surface };
const FILL = { width: '100%', height: '100%' };

/** One of the program's logos, filling its parent. It is decoration: the name stands beside it. */
export function Logo({ url }) {
  const source = useImageSource(url);
  return (
    <View testID="logo" aria-hidden className="flex-1 rounded-sm p-0.5" style={PAPER}>
      {source && <Image source={source} resizeMode="contain" style={FILL} />}
    </View>
  );
}
