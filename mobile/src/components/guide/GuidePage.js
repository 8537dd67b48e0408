import { useImageSource } from '../../hooks/useImageSource.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { LinkedText } from '../common/LinkedText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { KindName } from './KindName.js';
import { ProgramImage } from './ProgramImage.js';

// Guide text is plain. Japanese notices mark a heading with these brackets, on a line of its own.
const HEADING = /^【([^】\n]+)】\n([\s\S]+)$/;

function Picture({ url, size: { width, height }, title, onZoom }) {
  const { t } = useLocale();
  const source = useImageSource(url);
  return (
    <Touchable
      testID="guide-picture"
      label={t('guide.enlarge', { title })}
      onPress={onZoom}
      className="w-full self-center overflow-hidden rounded bg-sunken"
      style={{ aspectRatio: width / height, maxWidth: width }}
    >
      <ProgramImage source={source} label={t('guide.picture', { title })} />
      <View className="absolute bottom-2 right-2 rounded-full border border-line bg-surface p-2 web:print:hidden">
        <Icon name="expand-outline" size={18} />
      </View>
    </Touchable>
  );
}

function Paragraph({ source }) {
  const [, heading, body = source] = source.match(HEADING) ?? [];
  return (
    <View className="gap-0.5">
      {heading && (
        <Text weight="bold" tone="brand">
          {heading}
        </Text>
      )}
      <LinkedText text={body} />
    </View>
  );
}

export function GuidePage({ page, imageSizes, onZoom }) {
  const { text } = useLocale();
  const title = text(page, 'title');
  const paragraphs = text(page, 'body')
    .split(/\n\s*\n/)
    .filter(Boolean);
  return (
    <Card className="gap-4">
      <View>
        <KindName name={page.kindName} pages={[page]} />
        <Text heading size="xl" weight="bold" className="web:[word-break:auto-phrase]">
          {title}
        </Text>
      </View>
      {page.imageUrls.map((url, index) => (
        <Picture key={index} url={url} size={imageSizes[url]} title={title} onZoom={() => onZoom(index)} />
      ))}
      {paragraphs.map((source, index) => (
        <Paragraph key={index} source={source} />
      ))}
    </Card>
  );
}
