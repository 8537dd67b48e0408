import { StyleSheet, View as NativeView } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { IconButton } from '../common/IconButton.js';
import { View } from '../common/views.js';
import { ZOOM_STEP } from './mapView.js';

// The buttons have a strip of their own, so that they never cover a room.
export const CONTROLS_HEIGHT = 52;

/** For the view that holds the map. */
export const PANE = { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' };

/** A map's `frame` above its zoom buttons, which are off without `controls`. `wholeLabel` names the middle one. */
export function MapWindow({ ref, frame, label, wholeLabel, controls, children }) {
  const { t } = useLocale();
  const button = (icon, name, onPress) => (
    <IconButton icon={icon} label={name} disabled={!controls} onPress={onPress} />
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <NativeView ref={ref} accessible role="img" aria-label={label} tabIndex={0} style={frame}>
        {children}
      </NativeView>
      <View className="flex-1 flex-row items-center justify-center gap-4">
        {button('remove', t('program.zoomOut'), () => controls.zoom(1 / ZOOM_STEP))}
        {button('scan-outline', wholeLabel, () => controls.reset())}
        {button('add', t('program.zoomIn'), () => controls.zoom(ZOOM_STEP))}
      </View>
    </View>
  );
}
