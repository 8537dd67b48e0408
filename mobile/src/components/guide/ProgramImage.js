import { useState } from 'react';
import { Image, Platform } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { Message } from '../common/Message.js';
import { View } from '../common/views.js';

const FILL = { width: '100%', height: '100%' };

/** A `source` of useImageSource, filling its parent. Without a `label` it is hidden from screen readers. */
export function ProgramImage({ source, label }) {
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
      // Android would otherwise decode a map at its unzoomed size.
      resizeMethod="scale"
      style={FILL}
      onError={() => setFailed(source)}
    />
  );
}
