import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  layout,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import { formatRecordingDate } from '../../domain/formatRecordingDate';
import { formatDuration } from '../../domain/formats';
import { CAPTION_LINE_HEIGHT, CAPTION_MARGIN } from './gridMetrics';

function SelectionOverlay({ isSelected }) {
  return (
    <View style={[styles.overlay, isSelected && styles.selectedOverlay]}>
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="checkmark" size={16} />}
      </View>
    </View>
  );
}

export const GalleryTile = memo(function GalleryTile(props) {
  const { recording, metrics, todayMs, isVisible, isSelecting, isSelected, onOpen, onToggle } =
    props;
  const dateText = formatRecordingDate(recording.createdAt, new Date(todayMs));
  const durationText = formatDuration(recording.durationMs);

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={['Video', dateText, durationText].filter(Boolean).join(', ')}
      style={[styles.tile, { width: metrics.tileWidth, height: metrics.rowHeight }]}
      onPress={() => (isSelecting ? onToggle(recording.id) : onOpen(recording))}
      onLongPress={() => onToggle(recording.id)}
    >
      <Text adjustsFontSizeToFit numberOfLines={metrics.captionLineCount} style={styles.date}>
        {dateText}
      </Text>
      <View style={{ height: metrics.imageHeight }}>
        <Thumbnail recording={recording} isVisible={isVisible} style={styles.thumbnail} />
        {isSelecting && <SelectionOverlay isSelected={isSelected} />}
        {durationText && (
          <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.duration}>
            {durationText}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // WCAG's label-in-name rule needs the texts in the order of the accessible name.
  tile: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  thumbnail: { flex: 1, borderRadius: radii.tile },
  overlay: {
    ...layout.absoluteFill,
    padding: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedOverlay: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  mark: {
    ...layout.center,
    width: 24,
    height: 24,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  duration: {
    ...typography.label,
    ...typography.tabular,
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    fontSize: 12,
    lineHeight: 20,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  date: {
    ...typography.caption,
    marginTop: CAPTION_MARGIN,
    fontSize: 12,
    lineHeight: CAPTION_LINE_HEIGHT,
  },
});
