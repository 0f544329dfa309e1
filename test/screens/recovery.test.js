import { screen } from '@testing-library/react-native';
import { createRepositories } from '../../src/repositories/createRepositories';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { isProcessAlive, killProcessAfterWrites } from '../fakes/appProcess';
import { device } from '../fakes/device';
import { addVideo } from '../fakes/mediaRows';
import { ALBUM_DIRECTORY, PENDING_DIRECTORY, writeFile } from '../fakes/storage';
import {
  advanceTimers,
  launchApp,
  leaveApp,
  pressButton,
  pressButtonAndWait,
  recreateActivity,
  relaunchApp,
  returnToApp,
  waitUntilSettled,
} from '../helpers/app';
import {
  launchWithoutCountdown,
  listPendingFiles,
  listSavedFiles,
  recordVideo,
  startSession,
} from '../helpers/recorder';

const addPendingFile = (fileName, file) =>
  writeFile(`${PENDING_DIRECTORY}/${fileName}`, { sizeBytes: 5000, ...file });

const listSavedNames = () => listSavedFiles().map(({ name }) => name);

describe('at launch', () => {
  it('saves an unnamed file under its modification time and tells the user', async () => {
    addPendingFile('0f8fad5b.mp4', { modifiedAtMs: new Date(2027, 0, 9, 7, 5, 3).getTime() });

    await launchApp();

    expect(listSavedNames()).toEqual(['VID_20270109_070503.mp4']);
    expect(screen.getByText('Video recovered')).toBeOnTheScreen();
  });

  it('keeps apart two files with the same modification time', async () => {
    addPendingFile('first.mp4');
    addPendingFile('second.mp4');

    await launchApp();

    expect(listSavedNames()).toEqual(['VID_20270111_184100.mp4', 'VID_20270111_184101.mp4']);
    expect(screen.getByText('2 videos recovered')).toBeOnTheScreen();
  });

  it('discards an empty file silently', async () => {
    addPendingFile('0f8fad5b.mp4', { sizeBytes: 0 });

    await launchApp();

    expect(device.files.size).toBe(0);
    expect(screen.queryByText(/recovered|not saved/)).toBeNull();
  });

  it('replaces a truncated copy that a media scan has indexed', async () => {
    device.apiLevel = 28;
    addPendingFile('VID_20270109_070503.mp4');
    addVideo('VID_20270109_070503.mp4', { sizeBytes: 1234 });

    await launchApp();

    expect(listSavedFiles()).toMatchObject([{ name: 'VID_20270109_070503.mp4', sizeBytes: 5000 }]);
  });

  it('leaves alone an edited video whose name starts like the pending one', async () => {
    device.apiLevel = 28;
    addPendingFile('VID_20270109_070503.mp4');
    addVideo('VID_20270109_070503_trimmed.mp4', { sizeBytes: 1234 });

    await launchApp();

    expect(listSavedNames()).toEqual([
      'VID_20270109_070503_trimmed.mp4',
      'VID_20270109_070503.mp4',
    ]);
  });

  it('shows the banner if the file still cannot be saved', async () => {
    addPendingFile('0f8fad5b.mp4');
    device.failingCalls.add('Album.create');

    await launchApp();

    expect(screen.getByText('1 video not saved')).toBeOnTheScreen();
  });
});

describe('a name that is already taken', () => {
  it('never replaces the other recording', async () => {
    addVideo('VID_20270111_184101.mp4', { sizeBytes: 10 });
    await launchWithoutCountdown();

    await recordVideo();

    expect(listSavedNames()).toEqual(['VID_20270111_184101.mp4', 'VID_20270111_184102.mp4']);
  });

  it('by a file of an earlier install is confirmed with its suffix', async () => {
    writeFile(`${ALBUM_DIRECTORY}/VID_20270111_184101.mp4`, { sizeBytes: 10 });
    await launchWithoutCountdown();

    await recordVideo();

    expect(listSavedNames()).toEqual(['VID_20270111_184101.mp4', 'VID_20270111_184101 (1).mp4']);
    expect(listPendingFiles()).toEqual([]);
  });
});

it('never touches the file of a recording in progress', async () => {
  device.failingCalls.add('Album.create');
  await launchWithoutCountdown();
  await recordVideo();
  await pressButtonAndWait('Later');
  device.cameraFault = 'ignoresStop';
  await startSession(3000);
  const { cameraView } = device;
  jest.spyOn(cameraView, 'interruptCapture').mockImplementation(() => {});
  device.failingCalls.clear();

  await leaveApp();
  await returnToApp();

  expect(listSavedFiles()).toMatchObject([{ captureId: 0 }]);
  expect(listPendingFiles()).toMatchObject([{ captureId: 1, name: '0f8fad5b-1.mp4' }]);
});

describe('when the activity is recreated', () => {
  it('during a save, the file is copied once', async () => {
    await launchWithoutCountdown();
    await startSession(3000);
    await pressButton('Stop');
    await advanceTimers(200);

    await recreateActivity();

    expect(device.mediaRows).toHaveLength(1);
  });

  it('during a recording, that recording is saved', async () => {
    await launchWithoutCountdown();
    await startSession(3000);

    await recreateActivity();

    expect(listSavedFiles()).toMatchObject([{ durationMs: 2700 }]);
  });

  it('during a countdown, the countdown ends', async () => {
    await launchApp({ settings: { countdownSec: 10 } });
    await startSession(1000);

    await recreateActivity();
    await advanceTimers(15_000);

    expect(device.playedCues).toEqual([]);
  });
});

// A save writes: rename, copy (three steps up to API 28), album id, cache twice, pending file.
describe.each([
  [28, 8],
  [29, 6],
  [33, 6],
])('on API %i', (apiLevel, totalWriteCount) => {
  const writeCounts = Array.from({ length: totalWriteCount }, (_, index) => index + 1);

  async function stopAndKillAfterWrites(writeCount) {
    device.apiLevel = apiLevel;
    await launchWithoutCountdown();
    await startSession(3000);
    killProcessAfterWrites(writeCount);
    await pressButton('Stop');
    await waitUntilSettled();
  }

  it.each(writeCounts)(
    'a kill after write %i leaves exactly one complete copy',
    async (writeCount) => {
      await stopAndKillAfterWrites(writeCount);
      expect(isProcessAlive()).toBe(false);

      await relaunchApp();

      expect(listSavedFiles()).toMatchObject([{ sizeBytes: device.captures[0].finishedBytes }]);
      expect(device.mediaRows).toHaveLength(1);
      expect(listPendingFiles()).toEqual([]);
    },
  );

  it('the cases above cover every write of a save', async () => {
    await stopAndKillAfterWrites(totalWriteCount + 1);

    // The next write is the thumbnail, which follows the finished save.
    expect(screen.getByText('Video saved')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let isAdBroken;

  function AdSlot() {
    if (isAdBroken) {
      throw new Error('Cannot render AdSlot: isAdBroken=true');
    }
    return null;
  }

  beforeEach(async () => {
    isAdBroken = true;
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp({ settings: { countdownSec: 0 }, services: { AdSlot } });
  });

  it('shows the fallback in place of the splash screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(device.isSplashVisible).toBe(false);
  });

  it('leads back to a working Recorder through Restart', async () => {
    isAdBroken = false;

    await pressButton('Restart');
    await advanceTimers(1000);
    await recordVideo();

    expect(listSavedFiles()).toHaveLength(1);
  });
});

it('keeps a capture that ends during a recovery out of that recovery', async () => {
  const { pendingRepository } = createRepositories(createDeviceServices());
  const outcome = { fileUri: `${PENDING_DIRECTORY}/0f8fad5b.mp4`, stopReason: 'manual' };
  addPendingFile('0f8fad5b.mp4');

  const recoveryPromise = pendingRepository.recoverPendingRecordings();
  const savePromise = pendingRepository.saveCapture(Promise.resolve(outcome), { startedAtMs: 0 });
  await waitUntilSettled();

  expect(await recoveryPromise).toEqual([]);
  expect(await savePromise).toMatchObject({ status: 'saved' });
});
