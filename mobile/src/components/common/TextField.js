import { lengthOf } from '@congress/core/folder/records.js';
import { useState } from 'react';
import { View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { useColors } from '../../hooks/useColors.js';
import { Input } from './Input.js';
import { Text } from './Text.js';

/**
 * Paper's outlined field around an Input, with its error or hint. The label stands above, since Paper's floating one
 * is cut to a line. `limit` shows a counter, and never cuts what is typed.
 */
export function TextField({ label, error, hint, limit, trailing, onChangeText, ...props }) {
  const colors = useColors();
  const [length, setLength] = useState(() => lengthOf(props.defaultValue ?? ''));
  const change = (text) => {
    if (limit) setLength(lengthOf(text));
    onChangeText?.(text);
  };
  // Paper also offers a `value`, which would make the input a controlled one.
  const drawInput = ({ onFocus, onBlur, cursorColor, selectionColor }) => (
    <View
      className={`flex-row pl-3 ${trailing ? 'items-center' : 'pr-3'} ${props.multiline ? 'min-h-48' : 'min-h-12'}`}
    >
      <Input
        label={label}
        aria-invalid={Boolean(error)}
        onChangeText={change}
        {...{ onFocus, onBlur, cursorColor, selectionColor }}
        {...props}
      />
      {trailing}
    </View>
  );
  return (
    <View className="gap-1">
      <Text size="sm" weight="semibold" tone="soft">
        {label}
      </Text>
      <PaperTextInput
        mode="outlined"
        dense
        error={Boolean(error)}
        style={{ backgroundColor: colors.surface }}
        render={drawInput}
      />
      {error || hint || limit ? (
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text
            size="sm"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            className="shrink grow basis-48"
          >
            {error || hint}
          </Text>
          {limit ? <Text size="sm" tone={length > limit ? 'danger' : 'muted'}>{`${length} / ${limit}`}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
