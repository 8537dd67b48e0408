import { ScrollView, View } from './views.js';

/** A scrolling column no wider than is good to read. */
export function ScrollPage({ children, ...props }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...props}>
      <View className="w-full max-w-reading gap-4 self-center p-3 pb-8 roomy:px-4 roomy:pt-4">{children}</View>
    </ScrollView>
  );
}
