import { clockOf } from '@congress/core/time/clock.js';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { View } from '../common/views.js';

const THICKNESS = 2;
// At full strength it would strike out the titles of the very sessions that are running.
const OPACITY = 0.4;
// Drawn in pieces, since Android makes a bitmap of each Svg and a day may be wider than the largest it can draw.
const PIECE = 1000;

export function NowLine({ top, width, time }) {
  const { t } = useLocale();
  const { danger } = useColors();
  return (
    <View
      testID="now-line"
      role="img"
      aria-label={t('program.now', { time: clockOf(time) })}
      className="absolute left-0 flex-row overflow-hidden web:z-10"
      style={{ top: top - THICKNESS / 2, width, pointerEvents: 'none' }}
    >
      {Array.from({ length: Math.ceil(width / PIECE) }, (_, index) => (
        <View key={index}>
          <Svg width={PIECE} height={THICKNESS}>
            <Line
              x1={0}
              y1={THICKNESS / 2}
              x2={PIECE}
              y2={THICKNESS / 2}
              stroke={danger}
              strokeOpacity={OPACITY}
              strokeWidth={THICKNESS}
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}
