import { FlatList } from 'react-native';
import { readingWidth } from '../../styles/spacing.js';
import { RecyclingList } from './RecyclingList.js';

const COLUMN = { width: '100%', maxWidth: readingWidth, alignSelf: 'center', paddingBottom: 8 };

/**
 * In a browser FlashList lays the page out six or seven times before it shows a row, and FlatList once. But FlatList
 * cannot jump to a row it has not measured, so a list that takes a `ref` stays a FlashList.
 */
export const List = (props) => ('ref' in props ? <RecyclingList {...props} /> : <PlainList {...props} />);

function PlainList({ getItemType: _, stickyHeaderIndices, ...props }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={COLUMN}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      windowSize={5}
      // FlatList counts its header as a row.
      stickyHeaderIndices={
        props.ListHeaderComponent ? stickyHeaderIndices?.map((index) => index + 1) : stickyHeaderIndices
      }
      {...props}
    />
  );
}
