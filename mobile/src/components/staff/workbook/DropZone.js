import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { pickFiles, watchDrops } from '../../../platform/staffFiles.js';
import { Button } from '../../common/Button.js';
import { Icon } from '../../common/Icon.js';
import { ProgressBar } from '../../common/ProgressBar.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';

/** `onFiles` gets a promise of the files that were dropped or picked. `sent` is an upload's fraction, or else null. */
export function DropZone({ sent, onFiles }) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const [isHovered, setHovered] = useState(false);
  const isBusy = sent !== null;
  const drop = useEffectEvent((files) => (isBusy ? files.catch(() => {}) : onFiles(files)));
  useEffect(
    () => (isFocused ? watchDrops({ onHover: setHovered, onDrop: (files) => drop(files) }) : undefined),
    [isFocused],
  );

  const progress =
    sent < 1 ? t('staff.upload.sending', { percent: Math.floor(sent * 100) }) : t('staff.upload.reading');
  const look = isHovered ? 'border-brand bg-brand-tint' : 'border-outline bg-surface';
  return (
    <View className={`min-h-48 items-center justify-center gap-2 rounded-lg border-2 border-dashed p-4 ${look}`}>
      <Icon name="cloud-upload-outline" size={40} />
      <Text role="status" weight="bold" className="max-w-full text-center web:[word-break:auto-phrase]">
        {isBusy ? progress : t(Platform.OS === 'web' ? 'staff.upload.drop' : 'staff.upload.pick')}
      </Text>
      {isBusy ? (
        <View className="w-full max-w-dialog">
          <ProgressBar fraction={sent} label={progress} height={8} />
        </View>
      ) : (
        <>
          <Text size="sm" tone="muted" className="max-w-full text-center web:[word-break:auto-phrase]">
            {t('staff.upload.kinds')}
          </Text>
          <Button icon="folder-open-outline" label={t('staff.upload.choose')} onPress={() => onFiles(pickFiles())} />
        </>
      )}
    </View>
  );
}
