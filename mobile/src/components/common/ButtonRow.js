import { Children } from 'react';
import { View } from './views.js';

/** Buttons side by side, wrapping as needed, that fill each line. */
export function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="max-w-full grow">{child}</View>)}
    </View>
  );
}
