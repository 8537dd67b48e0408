import { useNavigation } from '@react-navigation/native';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Logo } from '../common/Logo.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

function Emblem({ logoUrl }) {
  if (logoUrl) return <Logo url={logoUrl} />;
  return (
    <View className="flex-1 items-center justify-center rounded-sm bg-brand-tint">
      <Icon name="storefront-outline" />
    </View>
  );
}

export function ExhibitorRow({ exhibitor }) {
  const { t, text } = useLocale();
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  const { id, booth, logoUrl, roomId } = exhibitor;
  const room = useProgram().room(roomId);
  const place = [booth && t('exhibitors.booth', { booth }), room && text(room, 'name')].filter(Boolean).join('  ·  ');
  return (
    <Card
      testID="exhibitor"
      className="mx-3 mb-2 flex-row items-center gap-3 roomy:mx-4"
      onPress={() => navigation.push('Exhibitor', { id })}
    >
      {!narrow && (
        <View className="h-12 w-16">
          <Emblem logoUrl={logoUrl} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{text(exhibitor, 'name')}</Text>
        {place ? (
          <Text size="sm" tone="soft">
            {place}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
