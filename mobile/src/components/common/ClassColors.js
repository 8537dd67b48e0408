import { vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { Appearance } from 'react-native';
import { View } from './views.js';

/** Gives a palette to the class names below it, and the user's `choice` to what the system draws, such as the keyboard. */
export function ClassColors({ palette, choice, children }) {
  useEffect(() => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice), [choice]);
  const variables = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
