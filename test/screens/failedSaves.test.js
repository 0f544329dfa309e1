import { screen } from '@testing-library/react-native';
import { device, getFreeBytes, setFreeBytes } from '../fakes/device';
import {
  countNativeCalls,
  getButton,
  leaveApp,
  pressButton,
  pressButtonAndWait,
  returnToApp,
  waitUntilSettled,
} from '../helpers/app';
import {
  addVideos,
  confirmDeletion,
  deleteSelection,
  longPressTile,
  openGallery,
} from '../helpers/gallery';
import {
  launchWithoutCountdown,
  listPendingFiles,
  listSavedFiles,
  READY_LABEL,
  readStoredValue,
  recordVideo,
  startSession,
} from '../helpers/recorder';

const queryBanner = () => screen.queryByText('1 video not saved');

async function recordWithFullDisk(freeBytes) {
  await launchWithoutCountdown();
  await startSession(2000);
  await pressButton('Stop');
  setFreeBytes(freeBytes);
  await waitUntilSettled();
}

describe('when the media store rejects the copy', () => {
  beforeEach(async () => {
    device.failingCalls.add('Album.create');
    await launchWithoutCountdown();
    await recordVideo();
  });

  it('keeps the file and shows the error', () => {
    expect(listPendingFiles()).toHaveLength(1);
    expect(screen.getByText(/media storage didn’t accept it/)).toBeOnTheScreen();
  });

  it('saves through "Try again", with the details of the capture', async () => {
    device.failingCalls.clear();

    await pressButtonAndWait('Try again');

    expect(screen.getByText('Video saved')).toBeOnTheScreen();
    expect(readStoredValue('recordingCache')).toMatchObject([
      { cameraFacing: 'back', hasAudio: true },
    ]);
  });

  it('says so when "Try again" fails too', async () => {
    await pressButtonAndWait('Try again');

    expect(screen.getByText('Still not saved')).toBeOnTheScreen();
  });

  it('saves on the return to the foreground, which clears the error', async () => {
    device.failingCalls.clear();

    await leaveApp();
    await returnToApp();

    expect(listSavedFiles()).toHaveLength(1);
    expect(getButton(READY_LABEL)).toBeEnabled();
  });

  describe('after the error is dismissed', () => {
    beforeEach(() => pressButtonAndWait('Later'));

    it('shows the banner until a retry succeeds', async () => {
      expect(queryBanner()).toBeOnTheScreen();
      device.failingCalls.clear();

      await pressButtonAndWait('Try again');

      expect(queryBanner()).toBeNull();
    });

    it('shares the pending file', async () => {
      await pressButton('Share');

      expect(device.sharedFiles).toMatchObject([{ captureId: 0, name: 'VID_20270111_184101.mp4' }]);
    });

    it('deletes the pending file only after confirmation', async () => {
      await pressButtonAndWait('Delete');
      expect(listPendingFiles()).toHaveLength(1);

      await confirmDeletion();
      expect(listPendingFiles()).toEqual([]);
      expect(queryBanner()).toBeNull();
    });

    it('deletes only the newest of several pending files', async () => {
      await recordVideo();
      await pressButtonAndWait('Later');

      await pressButtonAndWait('Delete');
      await confirmDeletion();

      expect(listPendingFiles()).toMatchObject([{ captureId: 0 }]);
    });
  });
});

it('keeps the file when the copy has the right name but the wrong size', async () => {
  device.failingCalls.add('complete copy');
  await launchWithoutCountdown();

  await recordVideo();

  expect(listPendingFiles()).toHaveLength(1);
  expect(screen.getByText('Video not saved yet')).toBeOnTheScreen();
});

it('makes no further copy and opens no system dialog after a copy of the wrong size', async () => {
  device.failingCalls.add('complete copy');
  await launchWithoutCountdown();
  await recordVideo();

  await pressButtonAndWait('Try again');

  expect(countNativeCalls('Album.create')).toBe(1);
  expect(countNativeCalls('Asset.delete')).toBe(0);
});

it('shows the error when the pending directory cannot be listed', async () => {
  await launchWithoutCountdown();
  await startSession(1000);
  device.failingCalls.add('Directory.list');

  await pressButtonAndWait('Stop');

  expect(screen.getByText('Video not saved yet')).toBeOnTheScreen();
});

describe('the reason for an early stop', () => {
  beforeEach(async () => {
    device.failingCalls.add('Album.create');
    await launchWithoutCountdown();
  });

  it('is shown when only a retry saves the video', async () => {
    await startSession(5000);
    await leaveApp();
    await waitUntilSettled();
    device.failingCalls.clear();

    await returnToApp();

    expect(screen.getByText(/Stopped early: you left the app/)).toBeOnTheScreen();
  });

  it('is not replaced by the toast of an older video', async () => {
    await recordVideo();
    await pressButtonAndWait('Later');
    device.failingCalls.clear();
    await startSession(5000);
    await leaveApp();
    await waitUntilSettled();

    await returnToApp();

    expect(listSavedFiles()).toHaveLength(2);
    expect(screen.getByText(/Stopped early: you left the app/)).toBeOnTheScreen();
  });
});

describe('on a full disk', () => {
  it('names the cause', async () => {
    await recordWithFullDisk(1000);

    expect(screen.getByText(/There isn’t enough free space/)).toBeOnTheScreen();
  });

  it('frees the space of the partial copy on API 28', async () => {
    device.apiLevel = 28;

    await recordWithFullDisk(1000);

    expect(getFreeBytes()).toBe(1000);
  });

  it('saves after a deletion has made room', async () => {
    addVideos(1);
    await recordWithFullDisk(500_000);
    await pressButtonAndWait('Later');
    await openGallery();

    await longPressTile(0);
    await deleteSelection();

    expect(listSavedFiles()).toMatchObject([{ captureId: 0 }]);
  });
});

describe('without the Storage permission', () => {
  beforeEach(async () => {
    device.apiLevel = 28;
    await launchWithoutCountdown();
    device.permissions.storage = 'denied';
    await recordVideo();
  });

  it('asks for it through "Try again" and saves', async () => {
    await pressButtonAndWait('Try again');

    expect(listSavedFiles()).toMatchObject([{ name: 'VID_20270111_184101.mp4' }]);
  });

  it('saves once it is granted in Permission setup', async () => {
    await leaveApp();
    await returnToApp();

    await pressButtonAndWait('Allow: Storage');

    expect(listSavedFiles()).toHaveLength(1);
  });
});

it('records and saves while AsyncStorage can be neither read nor written', async () => {
  device.failingCalls = new Set(['AsyncStorage.getItem', 'AsyncStorage.setItem']);
  await launchWithoutCountdown();

  await recordVideo(8000);

  expect(listSavedFiles()).toHaveLength(1);
  expect(screen.getByText('Video saved')).toBeOnTheScreen();
});
