import { cardShadow } from '../../styles/spacing.js';
import { Touchable } from './Touchable.js';
import { View } from './views.js';

/** A white card. `flush` leaves out the padding, for rows that bring their own. */
export function Card({ flush = false, className = '', ...props }) {
  const Container = props.onPress ? Touchable : View;
  const padding = flush ? 'overflow-hidden' : 'p-3 roomy:p-4';
  return <Container className={`rounded bg-surface ${padding} ${className}`} style={cardShadow} {...props} />;
}
