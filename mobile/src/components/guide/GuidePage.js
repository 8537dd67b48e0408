import { useImageSource } from '../../hooks/useImageSource.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { ProgramImage } from './ProgramImage.js';

// Guide text is plain. Japanese notices mark a heading with these brackets, on a line of its own.
const HEADING = /^【([^】\n]+)】\n([\s\S]+)$/;

function Picture({ url, size: { width, height }, label }) {
  const source = useImageSource(url);
  return (
    <View
      className="w-full self-center overflow-hidden rounded bg-sunken"
      style={{ aspectRatio: width / height, maxWidth: width }}
    >
      <ProgramImage source={source} label={label} />
    </View>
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
      <Text selectable>{body}</Text>
    </View>
  );
}

export function GuidePage({ page, imageSizes }) {
  const { t, text } = useLocale();
  const title = text(page, 'title');
  const paragraphs = text(page, 'body')
    .split(/\n\s*\n/)
    .filter(Boolean);
  return (
    <Card className="gap-4">
      <Text heading size="xl" weight="bold">
        {title}
      </Text>
      {page.imageUrls.map((url, index) => (
        <Picture key={index} url={url} size={imageSizes[url]} label={t('guide.picture', { title })} />
      ))}
      {paragraphs.map((source, index) => (
        <Paragraph key={index} source={source} />
      ))}
    </Card>
  );
}
