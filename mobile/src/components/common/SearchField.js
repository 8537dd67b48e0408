import { useImperativeHandle, useRef, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Input } from './Input.js';
import { View } from './views.js';

/** A rounded Input with a button that clears it. `label` is also its placeholder. */
export function SearchField({ label, onChangeText, ref, ...props }) {
  const { t } = useLocale();
  const input = useRef(null);
  const [filled, setFilled] = useState(Boolean(props.defaultValue));
  useImperativeHandle(ref, () => input.current, []);
  const change = (text) => {
    setFilled(text !== '');
    onChangeText(text);
  };
  const clear = () => {
    input.current.clear();
    input.current.focus();
    change('');
  };
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-line bg-sunken pl-4 pr-1 web:focus-within:border-brand">
      <Icon name="search" size={20} tone="muted" />
      <Input
        ref={input}
        role="searchbox"
        label={label}
        placeholder={label}
        verbatim
        enterKeyHint="search"
        onChangeText={change}
        {...props}
      />
      {filled && <IconButton icon="close-circle" tone="muted" label={t('common.clear')} onPress={clear} />}
    </View>
  );
}
