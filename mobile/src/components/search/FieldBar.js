import { SearchField } from '../common/SearchField.js';
import { View } from '../common/views.js';

/** A search field that stays above a list. */
export function FieldBar(props) {
  return (
    <View className="border-b border-line bg-surface">
      <View className="w-full max-w-reading self-center px-3 py-2 roomy:px-4">
        <SearchField {...props} />
      </View>
    </View>
  );
}
