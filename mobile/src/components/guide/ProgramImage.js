import { useState } from 'react';
import { Image, Platform } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { Message } from '../common/Message.js';
import { View } from '../common/views.js';

const FILL = { width: '100%', height: '100%' };

// Android closes an app that draws a bitmap of over 100 MB, at four bytes a pixel.
const MAX_PIXELS = 25_000_000;

/**
 * A `source` of useImageSource, filling its parent. Without a `label` it is hidden from screen readers. One that can be
 * zoomed gives its size in pixels as `zoomSize`, and keeps them all.
 */
export function ProgramImage({ source, label, zoomSize }) {
  const { t } = useLocale();
  // Kept by source, so that the image is tried again once the device has stored it.
  const [failed, setFailed] = useState();
  if (!source) return null;
  if (source === failed) {
    return (
      <View className="flex-1 justify-center p-4">
        <Message>{t('guide.imageMissing')}</Message>
      </View>
    );
  }
  return (
    <Image
      source={source}
      // react-native-web draws only the default in its first frame.
      defaultSource={Platform.select({ web: source })}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      resizeMode="contain"
      // With any method but "none", Android shrinks an image to about 2,048 pixels.
      resizeMethod={zoomSize && zoomSize.width * zoomSize.height <= MAX_PIXELS ? 'none' : 'scale'}
      style={FILL}
      onError={() => setFailed(source)}
    />
  );
}
