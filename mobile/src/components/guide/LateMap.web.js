import { useEffect, useState } from 'react';
import { afterPaint } from '../../platform/afterPaint.js';
import { View } from '../common/views.js';
import { WHOLE_MAP, transformOf, viewOf } from './mapView.js';
import { MapWindow, PANE } from './MapWindow.js';

function StillMap({ stage, label, wholeLabel, selected, children }) {
  const view = selected?.hotspot ? viewOf(selected.hotspot, stage, WHOLE_MAP.scale) : WHOLE_MAP;
  return (
    <MapWindow frame={stage.frame} label={label} wholeLabel={wholeLabel}>
      <View style={PANE}>
        <View style={[stage.map, transformOf(view)]}>{children}</View>
      </View>
    </MapWindow>
  );
}

/**
 * The gesture and animation libraries are larger than all other screens together, so the map shows before they load,
 * and stays if they cannot.
 */
export function LateMap(props) {
  const [module, setModule] = useState(null);
  useEffect(() => afterPaint(() => import('./ZoomableMap.js').then(setModule, () => {})), []);
  return module ? <module.ZoomableMap {...props} /> : <StillMap {...props} />;
}
