import { FlatList } from 'react-native';

/**
 * Draws the first few rows in one pass, and the rest after them. FlashList lays the page out several times to measure
 * before it shows anything, which made My Folder slow to open.
 */
export function FolderList(props) {
  return (
    <FlatList
      initialNumToRender={4}
      maxToRenderPerBatch={6}
      windowSize={7}
      contentContainerClassName="w-full max-w-reading self-center pb-4"
      {...props}
    />
  );
}
