import { spacing } from '../../constants/theme';
import { RECORDING_DATE_MAX_LENGTH } from '../../domain/formatRecordingDate';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_TILE_WIDTH = 140;
const TILE_ASPECT_RATIO = 1.28;
const CAPTION_CHARACTER_WIDTH = 5.5;
const CAPTION_MAX_WIDTH = RECORDING_DATE_MAX_LENGTH * CAPTION_CHARACTER_WIDTH;

export const CAPTION_LINE_HEIGHT = 16;
export const CAPTION_MARGIN = spacing.xs;
export const GRID_PADDING = spacing.md;
export const TILE_GAP = spacing.sm;

/** Every row has the same height, so the list can jump to any offset without measuring. */
export function getGridMetrics({ gridWidth, fontScale }) {
  const contentWidth = gridWidth - 2 * GRID_PADDING;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / PREFERRED_TILE_WIDTH));
  const tileWidth = (contentWidth - (columnCount - 1) * TILE_GAP) / columnCount;
  const imageHeight = Math.round(tileWidth * TILE_ASPECT_RATIO);
  const captionLineCount = tileWidth < CAPTION_MAX_WIDTH * fontScale ? 2 : 1;
  const captionHeight = Math.ceil(captionLineCount * CAPTION_LINE_HEIGHT * fontScale);
  const rowHeight = imageHeight + CAPTION_MARGIN + captionHeight + spacing.md;
  return { columnCount, tileWidth, imageHeight, captionLineCount, rowHeight };
}
