import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { device } from './fakes/device';
import { deleteWithFileManager } from './fakes/mediaRows';
import {
  advanceTimers,
  getButton,
  launchApp,
  leaveApp,
  pressButton,
  pressButtonAndWait,
  returnToApp,
  waitUntilSettled,
} from './helpers/app';
import {
  addVideos,
  deleteSelection,
  getTileLabels,
  getTiles,
  openGallery,
  openTile,
  selectAllTiles,
} from './helpers/gallery';
import {
  launchWithoutCountdown,
  listPendingFiles,
  listSavedFiles,
  readStoredValue,
  READY_LABEL,
  recordVideo,
  startSession,
} from './helpers/recorder';

const NOT_ASKED = { camera: 'undetermined', microphone: 'undetermined', storage: 'undetermined' };

const listCardNames = () => screen.getAllByTestId(/ card$/).map(({ props }) => props.testID);

describe('1. first launch on Android 13', () => {
  beforeEach(async () => {
    device.permissions = { ...NOT_ASKED };
    await launchApp();
  });

  it('shows only the Camera and Microphone cards', () => {
    expect(listCardNames()).toEqual(['Camera card', 'Microphone card']);
  });

  it('keeps Continue disabled until Camera is granted', async () => {
    await pressButtonAndWait('Allow: Microphone');
    expect(getButton('Continue')).toBeDisabled();

    await pressButtonAndWait('Allow: Camera');
    expect(getButton('Continue')).toBeEnabled();
  });
});

describe('2. Android 9', () => {
  beforeEach(() => {
    device.apiLevel = 28;
  });

  it('shows the Storage card', async () => {
    device.permissions = { ...NOT_ASKED };
    await launchApp();

    expect(listCardNames()).toEqual(['Camera card', 'Microphone card', 'Storage card']);
  });

  it('keeps the recording and prompts when Storage was revoked', async () => {
    await launchWithoutCountdown();
    device.permissions.storage = 'denied';

    await recordVideo();

    expect(screen.getByText(/needs the Storage permission/)).toBeOnTheScreen();
    expect(listPendingFiles()).toHaveLength(1);
    expect(listSavedFiles()).toEqual([]);
  });
});

it('3. counts down, records 10 s, saves, and lists the video first', async () => {
  addVideos(2);
  await launchApp({ settings: { countdownSec: 5, durationSec: 10 } });

  await pressButton(READY_LABEL);
  for (const digit of ['5', '4', '3', '2', '1']) {
    expect(screen.getByText(digit)).toBeOnTheScreen();
    await advanceTimers(1000);
  }
  expect(getButton('Stop')).toBeOnTheScreen();
  await advanceTimers(10_500);
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await waitUntilSettled();
  await openGallery();

  expect(getTileLabels()).toEqual([
    'Video, Today, 18:41, 0:10',
    'Video, Today, 18:40, 0:30',
    'Video, Today, 18:39, 0:30',
  ]);
});

it('4. saves about 7 s after a manual stop', async () => {
  await launchApp({ settings: { countdownSec: 5, durationSec: null } });

  await startSession(5000 + 7000);
  await pressButtonAndWait('Stop');

  expect(listSavedFiles()).toMatchObject([{ durationMs: expect.closeTo(7000, -3) }]);
});

it('5. returns to idle without a file when cancelled at 6', async () => {
  await launchApp({ settings: { countdownSec: 10 } });
  await startSession(4000);
  expect(screen.getByText('6')).toBeOnTheScreen();

  await pressButton('Cancel');
  await advanceTimers(20_000);

  expect(getButton(READY_LABEL)).toBeEnabled();
  expect(device.captures).toEqual([]);
  expect(device.files.size).toBe(0);
});

it('6. falls back to HD with a toast when the front camera lacks FHD', async () => {
  await launchApp({ settings: { quality: 'FHD' } });

  await pressButton('Camera: Rear');

  expect(getButton('Quality: HD')).toBeOnTheScreen();
  expect(screen.getByText('Front camera doesn’t support FHD.')).toBeOnTheScreen();
  expect(device.cameraView.props).toMatchObject({ facing: 'front', videoQuality: '720p' });
});

it('7. records without sound, with a notice, when the microphone is denied', async () => {
  device.permissions.microphone = 'denied';
  await launchWithoutCountdown();

  await recordVideo();

  expect(readStoredValue('recordingCache')).toMatchObject([{ hasAudio: false }]);
  expect(screen.getByText('Recording without sound')).toBeOnTheScreen();
});

describe.each([28, 29, 30, 33])('on API %i', (apiLevel) => {
  beforeEach(() => {
    device.apiLevel = apiLevel;
  });

  it('saves a recording to Movies/SoloTake under its start time and lists it', async () => {
    await launchWithoutCountdown();

    await recordVideo(4000);
    await openGallery();

    expect(listSavedFiles()).toMatchObject([{ name: 'VID_20270111_184101.mp4' }]);
    expect(listPendingFiles()).toEqual([]);
    expect(getTileLabels()).toEqual(['Video, Today, 18:41, 0:04']);
  });

  it('8. deletes all four videos and shows the empty state', async () => {
    addVideos(4);
    await launchApp();
    await openGallery();

    await selectAllTiles();
    await deleteSelection();

    expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
    expect(listSavedFiles()).toEqual([]);
  });

  it('9. opens the share sheet with the mp4', async () => {
    addVideos(1);
    await launchApp();
    await openGallery();
    await openTile(0);

    await pressButton('Share');

    expect(device.sharedFiles).toMatchObject([
      { name: 'VID_20270111_184000.mp4', mimeType: 'video/mp4', sizeBytes: 1_000_000 },
    ]);
  });

  it('10. drops the tile of a file that was deleted with a file manager', async () => {
    const [newestRow] = addVideos(2);
    await launchApp();
    await openGallery();

    await leaveApp();
    deleteWithFileManager(newestRow);
    await returnToApp();

    expect(getTileLabels()).toEqual(['Video, Today, 18:39, 0:30']);
  });

  it('10. says that a stale link is no longer available and removes its entry', async () => {
    await launchWithoutCountdown();
    await recordVideo();
    deleteWithFileManager(device.mediaRows[0]);

    await pressButtonAndWait('View');
    expect(screen.getByText('This video is no longer available')).toBeOnTheScreen();

    await pressButtonAndWait('Back to Gallery');
    expect(getTiles()).toEqual([]);
  });
});

it('11. shows no ad from the countdown through saving', async () => {
  const AdSlot = ({ placement }) => <Text>Ad for {placement}</Text>;
  await launchApp({ settings: { countdownSec: 3, durationSec: 5 }, services: { AdSlot } });
  expect(screen.getByText('Ad for recorderIdle')).toBeOnTheScreen();

  await pressButton(READY_LABEL);
  for (const [stageText, stageDurationMs] of [
    ['Get into position', 3000],
    ['Stop', 5500],
    ['Saving…', 1000],
  ]) {
    expect(screen.getByText(stageText)).toBeOnTheScreen();
    expect(screen.queryByText(/^Ad for/)).toBeNull();
    await advanceTimers(stageDurationMs);
  }

  expect(screen.getByText('Ad for recorderIdle')).toBeOnTheScreen();
});
