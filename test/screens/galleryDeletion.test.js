import { screen } from '@testing-library/react-native';
import { device } from '../fakes/device';
import { removeMediaRow } from '../fakes/mediaRows';
import {
  countNativeCalls,
  getButton,
  launchApp,
  pressBack,
  pressButton,
  pressButtonAndWait,
  pressElement,
} from '../helpers/app';
import {
  addVideos,
  deleteSelection,
  getTiles,
  longPressTile,
  openGallery,
  selectAllTiles,
} from '../helpers/gallery';
import { listSavedFiles } from '../helpers/recorder';

async function openGalleryWithVideos(videoCount) {
  const rows = addVideos(videoCount);
  await launchApp();
  await openGallery();
  return rows;
}

describe('selection', () => {
  beforeEach(async () => {
    await openGalleryWithVideos(3);
    await longPressTile(0);
  });

  it('starts with the long-pressed tile', () => {
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(getTiles()[0]).toBeChecked();
  });

  it('toggles a tile on a tap', async () => {
    await pressElement(getTiles()[1]);
    await pressElement(getTiles()[0]);

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([getTiles()[1]]);
  });

  it('is emptied by Unselect all, which disables Delete', async () => {
    await pressButton('Select all');
    await pressButton('Unselect all');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
    expect(getButton('Delete selected')).toBeDisabled();
  });

  it('ends on back, which stays in the Gallery', async () => {
    await pressBack();

    expect(screen.getByText('3 videos')).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    await pressButton('Delete selected');
    expect(screen.getByText('Delete 1 video?')).toBeOnTheScreen();

    await pressButtonAndWait('Cancel');

    expect(listSavedFiles()).toHaveLength(3);
  });

  it('ends after a successful deletion', async () => {
    await deleteSelection();

    expect(screen.getByText('2 videos')).toBeOnTheScreen();
  });

  it('shows progress while deleting', async () => {
    await pressButton('Select all');
    await pressButton('Delete selected');

    await pressButton('Delete');

    expect(screen.getByText('Deleting 3 videos…')).toBeOnTheScreen();
  });
});

describe.each([28, 29, 30, 33])('on API %i', (apiLevel) => {
  beforeEach(() => {
    device.apiLevel = apiLevel;
  });

  it('deletes only the selected video', async () => {
    const rows = await openGalleryWithVideos(2);

    await longPressTile(1);
    await deleteSelection();

    expect(device.mediaRows).toEqual([rows[0]]);
    expect(screen.getByText('Deleted 1 video')).toBeOnTheScreen();
  });

  it('reports a partial failure and keeps the rest selected', async () => {
    const rows = await openGalleryWithVideos(3);
    rows[1].isUndeletable = true;

    await selectAllTiles();
    await deleteSelection();

    expect(screen.getByText('Deleted 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('is not stopped by a selected video that has vanished', async () => {
    const rows = await openGalleryWithVideos(3);
    await selectAllTiles();
    removeMediaRow(rows[0]);

    await deleteSelection();

    expect(listSavedFiles()).toEqual([]);
  });
});

it('keeps the videos when the system confirmation is refused', async () => {
  await openGalleryWithVideos(2);
  device.isDeletionRefused = true;

  await selectAllTiles();
  await deleteSelection();

  expect(screen.getByText('Not deleted')).toBeOnTheScreen();
  expect(getTiles()).toHaveLength(2);
});

it('claims no outcome when the media store cannot be listed', async () => {
  await openGalleryWithVideos(2);
  await selectAllTiles();
  device.failingCalls.add('Query.exeForMetadata');

  await deleteSelection();

  expect(screen.getByText('Couldn’t confirm the deletion')).toBeOnTheScreen();
});

it('deletes all of 2,001 videos, mounted or not, in two system requests', async () => {
  await openGalleryWithVideos(2001);

  await selectAllTiles();
  await deleteSelection();

  expect(device.mediaRows).toEqual([]);
  expect(countNativeCalls('Asset.delete')).toBe(2);
});
