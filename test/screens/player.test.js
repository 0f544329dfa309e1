import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { device } from '../fakes/device';
import { addVideo, deleteWithFileManager } from '../fakes/mediaRows';
import { CACHE_DIRECTORY, listFiles } from '../fakes/storage';
import {
  advanceTimers,
  countNativeCalls,
  getButton,
  launchApp,
  leaveApp,
  pressBack,
  pressButton,
  pressButtonAndWait,
  queryButton,
  relaunchApp,
  returnToApp,
  runEvent,
  waitUntilSettled,
} from '../helpers/app';
import { confirmDeletion, openGallery, openTile } from '../helpers/gallery';
import {
  launchWithoutCountdown,
  listSavedFiles,
  READY_LABEL,
  recordVideo,
} from '../helpers/recorder';

const getPlayer = () => device.videoPlayers.at(-1);
const getSlider = () => screen.getByLabelText('Position');
const fireSliderEvent = (eventName, value) =>
  runEvent(() => fireEvent(getSlider(), eventName, value));

async function openVideo(file) {
  const row = addVideo('VID_20270111_120000.mp4', file);
  await launchApp();
  await openGallery();
  await openTile(0);
  return row;
}

describe('playback', () => {
  beforeEach(() => openVideo());

  it('starts by itself and shows the current and the total time', () => {
    expect(screen.getByText('0:01')).toBeOnTheScreen();
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it('shows the whole frame', () => {
    expect(screen.UNSAFE_getByType('VideoView').props.contentFit).toBe('contain');
  });

  it('stays paused when sought after the end', async () => {
    await advanceTimers(31_000);

    await fireSliderEvent('slidingComplete', 10);
    await advanceTimers(2000);

    expect(getPlayer().currentTime).toBe(10);
  });

  it('pauses during a drag and resumes on release', async () => {
    await fireSliderEvent('slidingStart', 1);
    expect(getPlayer().playing).toBe(false);

    await fireSliderEvent('slidingComplete', 10);
    expect(getPlayer().playing).toBe(true);
  });

  it('keeps the controls for a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    await advanceTimers(10_000);

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  it('pauses and resumes', async () => {
    await pressButton('Pause');
    expect(getPlayer().playing).toBe(false);

    await pressButton('Play');
    expect(getPlayer().playing).toBe(true);
  });

  it('offers Replay at the end', async () => {
    await advanceTimers(31_000);

    await pressButton('Replay');

    expect(getPlayer()).toMatchObject({ currentTime: 0, playing: true });
  });

  it('hides the controls, which a tap brings back', async () => {
    await advanceTimers(3000);
    expect(queryButton('Pause')).toBeNull();

    await pressButton('Show controls');
    expect(getButton('Pause')).toBeOnTheScreen();
  });

  it('keeps the controls while paused', async () => {
    await pressButton('Pause');

    await advanceTimers(10_000);

    expect(getButton('Play')).toBeOnTheScreen();
  });

  it('holds the seek bar under the finger', async () => {
    await fireSliderEvent('slidingStart', 1);
    await fireSliderEvent('valueChange', 20);

    await advanceTimers(5000);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  it('does not jump back on a time update from before the seek', async () => {
    await fireSliderEvent('slidingComplete', 20);

    await runEvent(() => getPlayer().emitter.emit('timeUpdate', { currentTime: 1 }));

    expect(getPlayer().currentTime).toBe(20);
    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  it('pauses in the background', async () => {
    await leaveApp();

    expect(getPlayer().playing).toBe(false);
  });

  it('releases the player on leaving', async () => {
    await pressBack();

    expect(getPlayer().isReleased).toBe(true);
  });
});

describe('sharing', () => {
  const listSharedCopies = () => listFiles(`${CACHE_DIRECTORY}/shared`);

  it('opens one sheet for a double tap', async () => {
    await openVideo();

    await pressButton('Share');
    await pressButton('Share');

    expect(countNativeCalls('shareAsync')).toBe(1);
  });

  it('works again after the sheet has closed', async () => {
    await openVideo();
    await pressButton('Share');
    await runEvent(device.closeShareSheet);

    await pressButton('Share');

    expect(device.sharedFiles).toHaveLength(2);
  });

  it('says when it is unavailable', async () => {
    device.failingCalls.add('shareAsync');
    await openVideo();

    await pressButton('Share');

    expect(screen.getByText('Sharing is unavailable')).toBeOnTheScreen();
  });

  it('makes no copy of a readable file', async () => {
    await openVideo();

    await pressButton('Share');

    expect(listSharedCopies()).toEqual([]);
  });

  it('removes the copy made on API 29 at the next launch', async () => {
    device.apiLevel = 29;
    await openVideo();
    await pressButton('Share');
    expect(listSharedCopies()).toHaveLength(1);

    await relaunchApp();

    expect(listSharedCopies()).toEqual([]);
  });
});

describe('deleting', () => {
  it('returns to the Gallery', async () => {
    await openVideo();

    await pressButton('Delete');
    await confirmDeletion();

    expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
    expect(listSavedFiles()).toEqual([]);
  });

  it('goes to the Gallery, above the Recorder, when opened from "View"', async () => {
    await launchWithoutCountdown();
    await recordVideo(10_000);
    await pressButtonAndWait('View');

    await pressButton('Delete');
    await confirmDeletion();
    expect(screen.getByText('No recordings yet')).toBeOnTheScreen();

    await pressBack();
    expect(getButton(READY_LABEL)).toBeOnTheScreen();
  });

  it('stays on the video after a refusal', async () => {
    device.isDeletionRefused = true;
    await openVideo();

    await pressButton('Delete');
    await confirmDeletion();

    expect(screen.getByText('Not deleted')).toBeOnTheScreen();
    expect(getButton('Play')).toBeOnTheScreen();
  });
});

describe('a damaged file', () => {
  beforeEach(() => openVideo({ isPlayable: false }));

  it('is reported and left alone', async () => {
    await waitUntilSettled();

    expect(screen.getByText('This video is no longer available')).toBeOnTheScreen();
    expect(screen.getByText(/damaged/)).toBeOnTheScreen();
    expect(listSavedFiles()).toHaveLength(1);
  });

  it('is removed through Delete', async () => {
    await pressButton('Delete');
    await confirmDeletion();

    expect(listSavedFiles()).toEqual([]);
  });
});

it('notices a file that was deleted while the app was in the background', async () => {
  const row = await openVideo();

  await leaveApp();
  deleteWithFileManager(row);
  await returnToApp();

  expect(screen.getByText('It was moved or deleted outside SoloTake.')).toBeOnTheScreen();
});

it('takes the total time from the file when the listing has none', async () => {
  await openVideo({ columns: { hasNoDuration: true } });

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

it('plays through "Try again" after a passing decoder error', async () => {
  device.failingCalls.add('decoder');
  await openVideo();
  device.failingCalls.clear();

  await pressButtonAndWait('Try again');

  expect(getPlayer()).toMatchObject({ status: 'readyToPlay', playing: true });
});
