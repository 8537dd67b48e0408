import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { anyTextFont } from '../../styles/fonts.js';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
// The frame around the input shows the focus instead.
const NO_OUTLINE = Platform.select({ web: { outlineStyle: 'none' } });

/**
 * React Native's input, never controlled: writing a value back, or a maxLength, breaks Japanese composition on iOS.
 * To replace its text, give it a new `key` and `defaultValue`.
 */
export function Input({ label, defaultValue, verbatim, style, ...props }) {
  const colors = useColors();
  const [firstValue] = useState(defaultValue);
  return (
    <TextInput
      aria-label={label}
      defaultValue={firstValue}
      placeholderTextColor={colors.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className="min-h-11 min-w-0 flex-1 py-2 text-lg text-ink web:placeholder-shown:text-muted"
      style={[anyTextFont, NO_OUTLINE, style]}
      {...(verbatim && VERBATIM)}
      {...props}
    />
  );
}
