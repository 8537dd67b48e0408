import { useState } from 'react';
import { Image, View } from 'react-native';
import { useImageSource } from '../../hooks/useImageSource.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Message } from '../common/Message.js';

const FILL = { width: '100%', height: '100%' };

/** One of the program's images, filling its parent. Without a `label` it is hidden from screen readers. */
export function ProgramImage({ url, label }) {
  const { t } = useLocale();
  const source = useImageSource(url);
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
      accessible={Boolean(label)}
      accessibilityLabel={label}
      resizeMode="contain"
      // Android would otherwise decode a map at its unzoomed size.
      resizeMethod="scale"
      style={FILL}
      onError={() => setFailed(source)}
    />
  );
}
