import { lengthOf } from '@congress/core/folder/records.js';
import { useState } from 'react';
import { Input } from './Input.js';
import { Text } from './Text.js';
import { View } from './views.js';

/** A labelled Input with its error or hint. `limit` shows a counter, and never cuts what is typed. */
export function TextField({ label, error, hint, limit, trailing, onChangeText, ...props }) {
  const [length, setLength] = useState(() => lengthOf(props.defaultValue ?? ''));
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-brand' : 'border-outline';
  return (
    <View className="gap-1">
      <Text size="sm" weight="semibold" tone="soft">
        {label}
      </Text>
      <View
        className={`flex-row rounded border bg-surface pl-3 ${trailing ? 'items-center' : 'pr-3'} ${border} ${props.multiline ? 'min-h-48' : ''}`}
      >
        <Input
          label={label}
          aria-invalid={Boolean(error)}
          onChangeText={(text) => {
            if (limit) setLength(lengthOf(text));
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...props}
        />
        {trailing}
      </View>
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
