import { FlatList } from 'react-native';
import { readingWidth, spacing } from '../../styles/spacing.js';

// On the web NativeWind does not reach a FlatList's content container.
const COLUMN = { width: '100%', maxWidth: readingWidth, alignSelf: 'center', paddingBottom: spacing[4] };

/**
 * Draws the first few rows in one pass, and the rest after them. FlashList lays the page out several times to measure
 * before it shows anything, which made My Folder slow to open.
 */
export function FolderList(props) {
  return (
    <FlatList initialNumToRender={4} maxToRenderPerBatch={6} windowSize={7} contentContainerStyle={COLUMN} {...props} />
  );
}
