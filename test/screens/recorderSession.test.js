import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { colors } from '../../src/constants/theme';
import { setForeground } from '../fakes/appProcess';
import { device } from '../fakes/device';
import {
  advanceTimers,
  getButton,
  launchApp,
  leaveApp,
  pressBack,
  pressButton,
  pressButtonAndWait,
  queryButton,
  returnToApp,
  runEvent,
  setWindowSize,
  touchScreen,
  waitUntilSettled,
} from '../helpers/app';
import {
  launchWithoutCountdown,
  listSavedFiles,
  READY_LABEL,
  recordVideo,
  startSession,
} from '../helpers/recorder';

const MINUTE_MS = 60_000;

describe('timing', () => {
  it('starts the camera exactly at the deadline of a 60 s countdown', async () => {
    await launchApp({ settings: { countdownSec: 60 } });
    const pressedAtMs = Date.now();

    await startSession(61_000);

    expect(device.captures[0].startedAtMs - pressedAtMs).toBe(60_000);
  });

  it('records at once with a countdown of 0', async () => {
    await launchWithoutCountdown();

    await pressButton(READY_LABEL);

    expect(getButton('Stop')).toBeOnTheScreen();
  });

  it('records the full duration in media time', async () => {
    await launchWithoutCountdown({ durationSec: 30 });

    await startSession(35_000);

    expect(listSavedFiles()).toMatchObject([{ durationMs: 30_000 }]);
  });

  it('shows the elapsed and the remaining time', async () => {
    await launchWithoutCountdown({ durationSec: 30 });

    await startSession(12_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:120:18 left');
  });

  it('turns the remaining time amber for the last 10 s', async () => {
    await launchWithoutCountdown({ durationSec: 15 });

    await startSession(4000);
    expect(screen.getByText('0:11 left')).not.toHaveStyle({ color: colors.warning });
    await advanceTimers(1000);
    expect(screen.getByText('0:10 left')).toHaveStyle({ color: colors.warning });
  });

  it('gives twenty files for twenty recordings in a row', async () => {
    await launchWithoutCountdown();

    for (let index = 0; index < 20; index += 1) {
      await recordVideo(750);
    }

    expect(new Set(listSavedFiles().map(({ captureId }) => captureId)).size).toBe(20);
  });
});

describe.each([
  ['countdown', 500],
  ['recording', 3000],
  ['saving', 6500],
])('during %s', (_, elapsedMs) => {
  beforeEach(async () => {
    await launchApp({ settings: { countdownSec: 1, durationSec: 5 } });
    await startSession(elapsedMs);
  });

  it('locks the settings', () => {
    for (const name of [/^Countdown/, /^Duration/, /^Camera/, /^Quality/]) {
      expect(getButton(name)).toBeDisabled();
    }
    expect(screen.getByRole('switch', { name: 'Flash' })).toBeDisabled();
  });

  it('offers neither the Gallery nor Settings', () => {
    expect(queryButton(/^(Gallery|Settings)$/)).toBeNull();
  });

  it('does not leave the app on back', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();

    await pressBack();

    expect(exitApp).not.toHaveBeenCalled();
  });

  it('is not disturbed by a rotation', async () => {
    await setWindowSize(844, 390);
    await advanceTimers(8000);

    expect(device.cameraView.bindCount).toBe(1);
    expect(listSavedFiles()).toMatchObject([{ durationMs: 5000 }]);
  });
});

describe('double tap', () => {
  it('does not cancel the countdown that it started', async () => {
    await launchApp();

    await startSession(200);
    await pressButton('Cancel');

    expect(getButton('Cancel')).toBeOnTheScreen();
  });

  it('does not stop the recording that it started', async () => {
    await launchWithoutCountdown();

    await startSession(200);
    await pressButtonAndWait('Stop');

    expect(device.captures).toMatchObject([{ stoppedAtMs: null }]);
  });

  it('does not restart the countdown that it cancelled', async () => {
    await launchApp();
    await startSession(1000);

    await pressButton('Cancel');
    await startSession(200);

    expect(getButton(READY_LABEL)).toBeOnTheScreen();
  });
});

it('lets the Recorder follow the orientation sensor', async () => {
  await launchApp();

  expect(screen.UNSAFE_getByType('RNSScreen').props.screenOrientation).toBe('all');
});

describe('back', () => {
  it('cancels a countdown', async () => {
    await launchApp();
    await startSession(2000);

    await pressBack();
    await advanceTimers(10_000);

    expect(device.captures).toEqual([]);
  });

  it('stops and saves a recording', async () => {
    await launchWithoutCountdown();
    await startSession(2000);

    await pressBack();
    await waitUntilSettled();

    expect(listSavedFiles()).toHaveLength(1);
  });

  it('leaves the app while idle', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    await launchApp();

    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('background', () => {
  it('cancels a countdown and says so', async () => {
    await launchApp();
    await startSession(2000);

    await leaveApp();
    await advanceTimers(10_000);
    await returnToApp();

    expect(device.captures).toEqual([]);
    expect(screen.getByText('Countdown cancelled')).toBeOnTheScreen();
  });

  it('starts no countdown if the app is left during the storage check', async () => {
    await launchApp();

    await runEvent(() => {
      fireEvent.press(getButton(READY_LABEL));
      setForeground(false);
    });
    await returnToApp();

    expect(getButton(READY_LABEL)).toBeOnTheScreen();
  });

  it('saves a recording while the timers are frozen', async () => {
    await launchWithoutCountdown();
    await startSession(4000);

    await leaveApp();
    await waitUntilSettled();

    expect(listSavedFiles()).toHaveLength(1);
  });

  it('explains the early stop on return', async () => {
    await launchWithoutCountdown();
    await startSession(4000);

    await leaveApp();
    await advanceTimers(MINUTE_MS);
    await returnToApp();

    expect(screen.getByText(/Stopped early: you left the app/)).toBeOnTheScreen();
  });
});

describe('"Video saved" toast', () => {
  beforeEach(async () => {
    await launchWithoutCountdown({ durationSec: 30 });
    await startSession(10 * MINUTE_MS);
    await waitUntilSettled();
  });

  it('shows the thumbnail and the length until the user comes back', () => {
    expect(screen.getByText('0:30 · HD · 22 MB')).toBeOnTheScreen();
    // One in the toast and one on the Gallery button.
    expect(screen.getAllByTestId('thumbnail', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('gives no reason for a planned stop', () => {
    expect(screen.queryByText(/Stopped early/)).toBeNull();
  });

  it('disappears at the next touch', async () => {
    await touchScreen();

    expect(screen.queryByText('Video saved')).toBeNull();
  });

  it('opens the Player through "View"', async () => {
    await pressButtonAndWait('View');

    expect(device.videoPlayers).toMatchObject([{ uri: device.mediaRows[0].id, playing: true }]);
  });
});

describe('display', () => {
  it('stays awake through a recording that outlasts the idle timeout', async () => {
    await launchWithoutCountdown();

    await startSession(10 * MINUTE_MS);

    expect(device.isKeptAwake).toBe(true);
  });

  it('may sleep 5 minutes after the last touch', async () => {
    await launchApp();
    await advanceTimers(4 * MINUTE_MS);
    await touchScreen();

    await advanceTimers(5 * MINUTE_MS - 1);
    expect(device.isKeptAwake).toBe(true);
    await advanceTimers(1);
    expect(device.isKeptAwake).toBe(false);
  });

  it('may sleep on the other screens', async () => {
    await launchApp();

    await pressButtonAndWait('Gallery');

    expect(device.isKeptAwake).toBe(false);
  });
});

it('announces each stage to a screen reader', async () => {
  await launchApp({ settings: { countdownSec: 1, durationSec: 5 } });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await startSession(8000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Countdown started',
    'Recording',
    'Saving…',
    'Video saved',
  ]);
});
