import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GalleryTile } from './GalleryTile';
import { getGridMetrics, GRID_PADDING, TILE_GAP } from './gridMetrics';
import { useVisibleRecordings } from './useVisibleRecordings';

/** The mounted area, in viewport heights: the visible one and one on each side. */
const WINDOW_SIZE = 3;

/** Opens at the row that holds the item at `startIndex`. */
function TileList({ metrics: { columnCount, rowHeight }, startIndex, ...props }) {
  const { height } = useWindowDimensions();
  const [initialRowIndex] = useState(Math.floor(startIndex / columnCount));
  const lastRowIndex = Math.ceil(props.data.length / columnCount) - 1;
  return (
    <FlatList
      testID="gallery grid"
      numColumns={columnCount}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.ceil(height / rowHeight)}
      initialScrollIndex={Math.min(initialRowIndex, lastRowIndex)}
      windowSize={WINDOW_SIZE}
      columnWrapperStyle={styles.row}
      {...props}
    />
  );
}

export function GalleryGrid({ recordings, selectedIds, onOpen, onToggle }) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gridWidth = width - insets.left - insets.right;
  const metrics = useMemo(() => getGridMetrics({ gridWidth, fontScale }), [gridWidth, fontScale]);
  const { visibleIds, firstVisibleIndex, handleViewableItemsChanged } = useVisibleRecordings();
  const todayMs = new Date().setHours(0, 0, 0, 0);

  const renderTile = ({ item: recording }) => (
    <GalleryTile
      recording={recording}
      metrics={metrics}
      todayMs={todayMs}
      isVisible={visibleIds.has(recording.id)}
      isSelecting={selectedIds !== null}
      isSelected={selectedIds?.has(recording.id)}
      onOpen={onOpen}
      onToggle={onToggle}
    />
  );

  return (
    <TileList
      // FlatList cannot change numColumns without a remount.
      key={metrics.columnCount}
      metrics={metrics}
      startIndex={firstVisibleIndex}
      data={recordings}
      renderItem={renderTile}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP, paddingHorizontal: GRID_PADDING },
});
