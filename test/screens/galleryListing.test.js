import { screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { device } from '../fakes/device';
import { addVideo, deleteWithFileManager } from '../fakes/mediaRows';
import { FRAME_EXTRACTION_MS } from '../fakes/minorNativeModules';
import { CACHE_DIRECTORY, EXTERNAL_DIRECTORY, listFiles } from '../fakes/storage';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import {
  advanceTimers,
  countNativeCalls,
  getButton,
  launchApp,
  leaveApp,
  pressButton,
  pressButtonAndWait,
  relaunchApp,
  returnToApp,
  setWindowSize,
} from '../helpers/app';
import {
  addVideos,
  deleteSelection,
  getTileLabels,
  getTiles,
  layOutGrid,
  longPressTile,
  openGallery,
  scrollGridToRow,
} from '../helpers/gallery';
import { listSavedFiles, READY_LABEL, readStoredValue } from '../helpers/recorder';

const LISTING_CALL = 'Query.exeForMetadata';
/** Four rows of three fit the grid of layOutGrid. */
const VISIBLE_TILE_COUNT = 12;

const listThumbnails = () => listFiles(`${CACHE_DIRECTORY}/thumbnails`);

describe('listing', () => {
  it('leads from the empty state back to the Recorder', async () => {
    await launchApp();
    await openGallery();

    await pressButtonAndWait('Record a video');

    expect(getButton(READY_LABEL)).toBeEnabled();
  });

  it('shows the loading state until the first listing ends', async () => {
    const mediaStore = {
      ...createDeviceServices().mediaStore,
      findAlbumId: () => new Promise(() => {}),
    };
    await launchApp({ services: { mediaStore } });

    await openGallery();

    expect(screen.getByText('Loading your videos…')).toBeOnTheScreen();
  });

  it.each([
    [[], []],
    [['VID_20270111_120000.mp4'], ['Video, Today, 12:00, 0:30']],
  ])(
    'ignores Pictures/SoloTake when Movies/SoloTake holds %j',
    async (fileNames, expectedLabels) => {
      addVideo('VID_20270111_080000.mp4', {
        directoryUri: `${EXTERNAL_DIRECTORY}/Pictures/SoloTake`,
      });
      fileNames.forEach((fileName) => addVideo(fileName));
      await launchApp();

      await openGallery();

      expect(getTileLabels()).toEqual(expectedLabels);
    },
  );

  it('reads the media store again on focus', async () => {
    const [newestRow] = addVideos(2);
    await launchApp();
    deleteWithFileManager(newestRow);

    await openGallery();

    expect(getTiles()).toHaveLength(1);
  });

  it.each([
    [390, 3],
    [1280, 8],
  ])('at width %i has %i columns', async (width, expectedColumnCount) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
    addVideos(24);
    await launchApp();

    await openGallery();

    const { getItemCount, data } = screen.getByTestId('gallery grid').props;
    expect(24 / getItemCount(data)).toBe(expectedColumnCount);
  });

  it('lists and deletes a corrupt file that has no duration, size or date', async () => {
    const columns = { creationTime: null, width: null, height: null };
    addVideo('<b>holiday.mp4', { isPlayable: false, durationMs: null, sizeBytes: 0, columns });
    await launchApp();
    await openGallery();
    expect(getTileLabels()).toEqual(['Video, Unknown date']);

    await longPressTile(0);
    await deleteSelection();

    expect(device.mediaRows).toEqual([]);
  });

  it('rebuilds a cache that holds invalid data', async () => {
    addVideos(2);
    device.storedValues.set('recordingCache', '[null, {"id": 7}]');
    device.storedValues.set('albumId', '{}');
    await launchApp();

    await openGallery();

    expect(getTiles()).toHaveLength(2);
  });

  it('caches only the newest 3,000 recordings but lists all', async () => {
    addVideos(3001);
    await launchApp();

    await openGallery();

    expect(screen.getByText('3001 videos')).toBeOnTheScreen();
    expect(readStoredValue('recordingCache')).toHaveLength(3000);
  });
});

it('updates "Today" after a return on the next day', async () => {
  addVideos(1);
  await launchApp();
  await openGallery();

  await leaveApp();
  jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
  await returnToApp();

  expect(getTileLabels()).toEqual(['Video, Yesterday, 18:40, 0:30']);
});

it('keeps its scroll position when a rotation changes the columns', async () => {
  addVideos(300);
  await launchApp();
  await openGallery();
  await scrollGridToRow(50);

  await setWindowSize(844, 390);

  // Item 150 is in row 50 of three columns, and in row 30 of five.
  expect(screen.getByTestId('gallery grid').props.initialScrollIndex).toBe(30);
});

it('shows its banner', async () => {
  await launchApp({ services: { AdSlot: ({ placement }) => <Text>{placement} ad</Text> } });

  await openGallery();

  expect(screen.getByText('gallery ad')).toBeOnTheScreen();
});

it('loads the duration of a visible tile on API 28 when its thumbnail already exists', async () => {
  device.apiLevel = 28;
  addVideos(1);
  await launchApp();
  device.storedValues.clear();
  await relaunchApp();

  await openGallery();

  expect(getTileLabels()).toEqual(['Video, Today, 18:40, 0:30']);
});

describe.each([28, 29])('files that cannot be opened for a while on API %i', (apiLevel) => {
  beforeEach(async () => {
    device.apiLevel = apiLevel;
    addVideos(3);
    await launchApp();
    device.failingCalls.add('open content');
    await openGallery();
  });

  it('are not deleted', () => {
    expect(listSavedFiles()).toHaveLength(3);
  });

  it('are listed again once they open', async () => {
    device.failingCalls.clear();

    await leaveApp();
    await returnToApp();

    expect(getTiles()).toHaveLength(3);
  });
});

describe('a failed listing', () => {
  it('is not shown as an empty gallery, and Retry recovers', async () => {
    addVideos(2);
    device.failingCalls.add(LISTING_CALL);
    await launchApp();
    await openGallery();
    expect(screen.getByText('Couldn’t load your videos')).toBeOnTheScreen();
    device.failingCalls.clear();

    await pressButtonAndWait('Retry');

    expect(getTiles()).toHaveLength(2);
  });

  it('leaves the cached entries in place, with a notice', async () => {
    addVideos(2);
    await launchApp();
    device.failingCalls.add(LISTING_CALL);
    await relaunchApp();

    await openGallery();

    expect(getTiles()).toHaveLength(2);
    expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(readStoredValue('recordingCache')).toHaveLength(2);
  });
});

describe('with 2,000 recordings on API 28', () => {
  beforeEach(async () => {
    device.apiLevel = 28;
    addVideos(2000);
    await launchApp();
    device.nativeCalls = [];
    await openGallery();
  });

  it('makes one listing call', () => {
    expect(countNativeCalls(LISTING_CALL)).toBe(1);
  });

  it('mounts only the tiles near the viewport', () => {
    expect(getTiles().length).toBeLessThanOrEqual(3 * VISIBLE_TILE_COUNT);
  });

  it('makes a number of native calls that depends on the viewport alone', () => {
    expect(device.nativeCalls.length).toBeLessThan(12 * VISIBLE_TILE_COUNT);
  });
});

describe('thumbnails', () => {
  it('are taken from the middle of the video', async () => {
    addVideos(1);

    await launchApp();

    expect(listThumbnails()).toMatchObject([{ timeMs: 15_000 }]);
  });

  it('are made for the visible tiles only', async () => {
    const rows = addVideos(100);
    await launchApp();

    await openGallery();

    const expectedUris = rows.slice(0, VISIBLE_TILE_COUNT).map(({ id }) => id);
    expect(listThumbnails().map(({ videoUri }) => videoUri)).toEqual(expectedUris);
  });

  it('are made two at a time', async () => {
    addVideos(12);
    await launchApp();
    device.nativeCalls = [];

    await pressButton('Gallery');
    await layOutGrid();
    await advanceTimers(FRAME_EXTRACTION_MS - 1);

    expect(countNativeCalls('getThumbnailAsync')).toBe(2);
  });

  it('are made once per recording, across launches', async () => {
    addVideos(3);
    await launchApp();
    await openGallery();

    await relaunchApp();
    await openGallery();

    expect(countNativeCalls('getThumbnailAsync')).toBe(3);
  });

  it('are removed with their recording', async () => {
    const rows = addVideos(2);
    await launchApp();
    await openGallery();

    await longPressTile(0);
    await deleteSelection();

    expect(listThumbnails()).toMatchObject([{ videoUri: rows[1].id }]);
  });

  it('leave the placeholder when extraction fails', async () => {
    addVideos(2);
    device.failingCalls.add('getThumbnailAsync');
    await launchApp();

    await openGallery();

    expect(getTiles()).toHaveLength(2);
    expect(screen.queryByTestId('thumbnail', { includeHiddenElements: true })).toBeNull();
  });
});
