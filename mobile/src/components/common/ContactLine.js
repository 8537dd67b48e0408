import { Icon } from './Icon.js';
import { LinkedText } from './LinkedText.js';
import { RichText } from './RichText.js';
import { View } from './views.js';

/** An icon beside a site's `url`, which is one link whatever it holds, or beside a `text` with links in it. */
export function ContactLine({ icon, url, text }) {
  const look = { className: 'min-w-0 flex-1', selectable: true };
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon name={icon} size={20} />
      {url ? <RichText runs={[{ text: url, href: url }]} {...look} /> : <LinkedText text={text} {...look} />}
    </View>
  );
}
