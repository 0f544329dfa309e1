import { fireEvent, screen } from '@testing-library/react-native';
import { createFileName } from '../../src/domain/fileNames';
import { addVideo } from '../fakes/mediaRows';
import { pressButton, pressButtonAndWait, pressElement, runEvent, waitUntilSettled } from './app';

const GRID_SIZE = { width: 390, height: 700 };

/** Adds videos that are one minute apart, and returns their rows, newest first. */
export const addVideos = (videoCount) =>
  Array.from({ length: videoCount }, (_, index) =>
    addVideo(createFileName(Date.now() - (index + 1) * 60_000, [])),
  );

export const getTiles = () => screen.queryAllByLabelText(/^Video, /);
export const getTileLabels = () => getTiles().map(({ props }) => props.accessibilityLabel);

/** Jest has no layout engine, so this reports the sizes from which the list derives what is visible. */
export async function layOutGrid() {
  const grid = screen.queryByTestId('gallery grid');
  if (grid) {
    const { length: rowHeight } = grid.props.getItemLayout(null, 0);
    await runEvent(() => {
      grid.props.onLayout({ nativeEvent: { layout: GRID_SIZE } });
      grid.props.onContentSizeChange(
        GRID_SIZE.width,
        rowHeight * grid.props.getItemCount(grid.props.data),
      );
    });
  }
}

export async function scrollGridToRow(rowIndex) {
  const { getItemLayout, getItemCount, data, onScroll } = screen.getByTestId('gallery grid').props;
  const nativeEvent = {
    contentOffset: { x: 0, y: getItemLayout(data, rowIndex).offset },
    contentSize: { ...GRID_SIZE, height: getItemLayout(data, getItemCount(data)).offset },
    layoutMeasurement: GRID_SIZE,
  };
  await runEvent(() => onScroll({ nativeEvent, timeStamp: Date.now() }));
  await waitUntilSettled();
}

export async function openGallery() {
  await pressButton('Gallery');
  await layOutGrid();
  await waitUntilSettled();
}

export async function openTile(index) {
  await pressElement(getTiles()[index]);
  await waitUntilSettled();
}

export const longPressTile = (index) => runEvent(() => fireEvent(getTiles()[index], 'longPress'));

export async function selectAllTiles() {
  await longPressTile(0);
  await pressButton('Select all');
}

/** The dialog is rendered last, after any button of the same name on the screen behind it. */
export async function confirmDeletion() {
  await pressElement(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await waitUntilSettled();
}

export async function deleteSelection() {
  await pressButtonAndWait('Delete selected');
  await confirmDeletion();
}
