import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../hooks/useColors.js';

/** Decoration only: the control around it carries the label. `tone` is a name from styles/colors.js. */
export function Icon({ name, size = 22, tone = 'brand', color }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
