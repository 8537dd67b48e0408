import { Modal, Pressable } from 'react-native';
import { useInsets } from '../../platform/safeArea.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { useOpenOverlay } from './openOverlays.js';
import { OverlayArea } from './OverlayArea.js';
import { View } from './views.js';

// Without this, an iPhone shows a Modal upright however it is held.
export const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** The dimmed layer under a sheet or a dialog. Tapping it, Escape, and Android's or the browser's Back all close it. */
export function Overlay({ title, centered, onClose, children }) {
  const insets = useInsets();
  useOpenOverlay(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <OverlayArea>
        <View
          className={`flex-1 items-center bg-scrim ${centered ? 'justify-center px-4 pb-4' : 'justify-end'}`}
          style={{ paddingTop: insets.top }}
        >
          <View className="h-6" />
          {children}
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <DoubleTapGuard />
        </View>
      </OverlayArea>
    </Modal>
  );
}
