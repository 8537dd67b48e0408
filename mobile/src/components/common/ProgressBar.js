import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { radii } from '../../styles/spacing.js';
import { View } from './views.js';

// Otherwise a bar in a list would fill anew each time it is scrolled into view.
const STILL = { animation: { scale: 0 } };

/** Without a `label` it is decoration, for a figure that stands beside it in words. */
export function ProgressBar({ fraction, label, height = 4 }) {
  return (
    // In a browser Paper's bar takes its parent's height.
    <View aria-hidden={!label} style={{ height }}>
      <PaperProgressBar
        theme={STILL}
        progress={fraction}
        aria-label={label}
        aria-valuenow={Math.floor(fraction * 100)}
        style={{ height, borderRadius: radii.full }}
      />
    </View>
  );
}
