import { Touchable } from './Touchable.js';

/** A real button, since react-native-web gives Space to no checkbox or radio. */
export const Choice = ({ checked, ...props }) => <Touchable aria-checked={checked} {...props} />;
