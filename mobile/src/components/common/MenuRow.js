import { StyleSheet } from 'react-native';
import { List as PaperList } from 'react-native-paper';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { spacing } from '../../styles/spacing.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  item: { minHeight: spacing[14], justifyContent: 'center', paddingLeft: spacing[4], paddingRight: spacing[4] },
  row: { alignItems: 'center', gap: spacing[3], marginVertical: 0 },
  texts: { flex: 1, paddingLeft: 0 },
});

/** A row that leads somewhere. It brings its own padding: put it in a flush Card. */
export function MenuRow({ icon, title, detail, count, onPress }) {
  const narrow = useIsNarrow();
  return (
    <PaperList.Item
      role="button"
      onPress={() => onPress()}
      style={styles.item}
      containerStyle={styles.row}
      contentStyle={styles.texts}
      left={() => icon && !narrow && <Icon name={icon} />}
      title={() => (
        <Text weight="semibold" className="web:text-start web:[word-break:auto-phrase]">
          {title}
        </Text>
      )}
      description={() =>
        detail ? (
          <Text size="sm" tone="muted" className="web:text-start">
            {detail}
          </Text>
        ) : null
      }
      right={() => (
        <>
          <CountBadge count={count} />
          <Icon name="chevron-forward" size={18} tone="muted" />
        </>
      )}
    />
  );
}
