import { Card } from '../common/Card.js';
import { Touchable } from '../common/Touchable.js';
import { StarButton } from '../folder/StarButton.js';

/** A card that opens a session or a talk, with its star in a column of its own. Other props go to the card's button. */
export function StarCard({ type, id, name, className = '', ...props }) {
  return (
    <Card flush className={`flex-row ${className}`}>
      <Touchable className="flex-1 gap-1 py-3 pl-3 roomy:pl-4" {...props} />
      <StarButton type={type} id={id} name={name} />
    </Card>
  );
}
