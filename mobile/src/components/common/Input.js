import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { anyTextFont } from '../../styles/fonts.js';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
// The frame around the input shows the focus instead.
const NO_OUTLINE = Platform.select({ web: { outlineStyle: 'none' } });

/**
 * React Native's input, never controlled: writing a value back, or a maxLength, breaks Japanese composition on iOS.
 * To replace its text, give it a new `key` and `defaultValue`.
 */
export function Input({ ref, label, defaultValue, verbatim, style, onChangeText, ...props }) {
  const colors = useColors();
  const input = useRef(null);
  const [typed, setTyped] = useState(defaultValue);

  // A phone puts the default back when the text's color or size changes, as at dusk. It must then be what was typed.
  const look = `${colors.ink} ${useFontScale()}`;
  const [start, setStart] = useState({ look, text: typed });
  if (start.look !== look) setStart({ look, text: typed });

  useImperativeHandle(
    ref,
    () => ({
      focus: () => input.current.focus(),
      clear() {
        input.current.clear();
        setTyped('');
      },
    }),
    [],
  );

  return (
    <TextInput
      ref={input}
      aria-label={label}
      defaultValue={start.text}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText?.(text);
      }}
      placeholderTextColor={colors.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className="min-h-11 min-w-0 flex-1 py-2 text-lg text-ink web:text-ellipsis web:placeholder-shown:text-muted"
      style={[anyTextFont, NO_OUTLINE, style]}
      {...(verbatim && VERBATIM)}
      {...props}
    />
  );
}
