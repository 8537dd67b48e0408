import { LANGUAGES, i18n } from '../../../locales/i18n.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { QrImage } from './QrImage.js';

const STEPS = ['scan', 'wait', 'unlock'];
const QR_SIZE = 200;

const inBoth = (key) => LANGUAGES.map((lng) => i18n.t(key, { lng }));

function Step({ number, texts: [japanese, english] }) {
  return (
    <View className="flex-row gap-3">
      <Text size="2xl" weight="bold" tone="brand" className="min-w-4 text-center">
        {String(number)}
      </Text>
      <View className="flex-1">
        <Text weight="semibold" className="web:[word-break:auto-phrase]">
          {japanese}
        </Text>
        <Text size="sm" tone="soft">
          {english}
        </Text>
      </View>
    </View>
  );
}

/** The page for the pocket program, in both languages. It has no filled areas, since printers leave those out. */
export function PocketSheet({ names, address, svg, password }) {
  return (
    <View className="gap-4 rounded-lg border-2 border-brand bg-surface p-4 roomy:p-6">
      <View className="items-center gap-1 border-b-2 border-gold pb-3">
        {names.map((name, index) => (
          <Text
            key={name}
            size={index === 0 ? 'xl' : 'sm'}
            weight="bold"
            tone="brand"
            className="max-w-full text-center"
          >
            {name}
          </Text>
        ))}
        <Text size="sm" tone="soft" className="max-w-full text-center">
          {inBoth('staff.sheet.heading').join(' / ')}
        </Text>
      </View>
      <View className="items-center">
        <QrImage svg={svg} size={QR_SIZE} label={i18n.t('staff.sheet.qr')} />
        <Text selectable weight="semibold" className="max-w-full text-center">
          {address}
        </Text>
      </View>
      {STEPS.map((step, index) => (
        <Step key={step} number={index + 1} texts={inBoth(`staff.sheet.steps.${step}`)} />
      ))}
      <View className="min-h-24 items-center gap-1 rounded border-2 border-ink p-3">
        <Text size="sm" weight="semibold" tone="soft" className="max-w-full text-center">
          {inBoth('staff.sheet.password').join(' / ')}
        </Text>
        <Text
          selectable
          testID="sheet-password"
          size="3xl"
          weight="bold"
          className="max-w-full text-center tracking-widest"
        >
          {password}
        </Text>
      </View>
      <Text size="xs" tone="soft" className="text-center">
        {inBoth('staff.sheet.keep').join('\n')}
      </Text>
    </View>
  );
}
