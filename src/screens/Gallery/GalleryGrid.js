import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GalleryTile } from './GalleryTile';
import { getGridMetrics, GRID_PADDING, TILE_GAP } from './gridMetrics';
import { useVisibleRecordings } from './useVisibleRecordings';

/** The mounted area, in viewport heights: the visible one and one on each side. */
const WINDOW_SIZE = 3;

export function GalleryGrid({ recordings, selectedIds, onOpen, onToggle }) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gridWidth = width - insets.left - insets.right;
  const metrics = useMemo(() => getGridMetrics({ gridWidth, fontScale }), [gridWidth, fontScale]);
  const { visibleIds, handleViewableItemsChanged } = useVisibleRecordings();
  const { columnCount, rowHeight } = metrics;

  const renderTile = ({ item: recording }) => (
    <GalleryTile
      recording={recording}
      metrics={metrics}
      isVisible={visibleIds.has(recording.id)}
      isSelecting={selectedIds !== null}
      isSelected={selectedIds?.has(recording.id)}
      onOpen={onOpen}
      onToggle={onToggle}
    />
  );

  return (
    <FlatList
      // FlatList cannot change numColumns without a remount.
      key={columnCount}
      testID="gallery grid"
      data={recordings}
      numColumns={columnCount}
      renderItem={renderTile}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.ceil(height / rowHeight)}
      windowSize={WINDOW_SIZE}
      columnWrapperStyle={styles.row}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP, paddingHorizontal: GRID_PADDING },
});
