// A session's screen is in the web's first script. These parts of it are not, and their places are kept for them.
import { latePart, lateScreen } from '../common/latePart.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

const ButtonSpace = () => <View className="h-11 w-11" />;

const ActionsSpace = () => (
  <View className="border-t border-line">
    <ButtonSpace />
  </View>
);

const UnlinkedText = ({ text, ...props }) => (
  <Text selectable {...props}>
    {text}
  </Text>
);

export const LabelSheet = latePart('LabelSheet');
export const LinkedText = latePart('LinkedText', UnlinkedText);
export const NotFoundScreen = lateScreen('NotFound');
export const ShareButton = latePart('ShareButton', ButtonSpace);
export const StarButton = latePart('StarButton', ButtonSpace);
export const TargetActions = latePart('TargetActions', ActionsSpace);
