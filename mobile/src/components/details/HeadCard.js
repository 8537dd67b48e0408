import { Card } from '../common/Card.js';
import { View } from '../common/views.js';
import { TargetActions } from './lateControls.js';
import { Title } from './Title.js';

/** The top of a session's or a talk's screen: a row of `badges`, the title, `children` and the actions. */
export function HeadCard({ target, badges, children }) {
  return (
    <Card flush>
      <View className="gap-0.5 px-3 pb-1 pt-3 roomy:px-4">
        <View className="flex-row flex-wrap items-center gap-x-2">{badges}</View>
        <Title target={target} />
        <View>{children}</View>
      </View>
      <TargetActions target={target} />
    </Card>
  );
}
