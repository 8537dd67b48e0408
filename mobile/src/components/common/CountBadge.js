import { Badge as PaperBadge } from 'react-native-paper';
import { useColors } from '../../hooks/useColors.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { anyTextFont } from '../../styles/fonts.js';

/** Paper makes the number half as high as the badge. */
const SIZE = 22;

/** Grows with the system's text size, unless it is `fixed`. */
export function CountBadge({ count, fixed = false }) {
  const colors = useColors();
  const fontScale = useFontScale();
  const size = fixed ? SIZE : Math.round(SIZE * fontScale);
  if (!count) return null;
  const look = { backgroundColor: colors.gold, color: colors['on-gold'], fontWeight: '700', lineHeight: size };
  return (
    <PaperBadge size={size} allowFontScaling={false} style={[anyTextFont, look, { alignSelf: 'center' }]}>
      {count > 99 ? '99+' : count}
    </PaperBadge>
  );
}
