import { screen } from '@testing-library/react-native';
import { device } from '../fakes/device';
import {
  advanceTimers,
  getButton,
  launchApp,
  leaveApp,
  pressBack,
  pressButton,
  pressButtonAndWait,
  returnToApp,
  runEvent,
  waitUntilSettled,
} from '../helpers/app';
import {
  launchWithoutCountdown,
  listCueNames,
  listPendingFiles,
  listSavedFiles,
  READY_LABEL,
  recordVideo,
  startSession,
} from '../helpers/recorder';

const queryUnavailableTitle = () => screen.queryByText('Camera unavailable');

async function triggerCaptureEvent(methodName, capture = device.cameraView.capture) {
  await runEvent(() => capture[methodName]());
  await waitUntilSettled();
}

describe('"Camera unavailable"', () => {
  it('appears when the bind fails, and disables the main button', async () => {
    device.cameraFault = 'bindError';
    await launchApp();

    expect(queryUnavailableTitle()).toBeOnTheScreen();
    expect(getButton(READY_LABEL)).toBeDisabled();
  });

  it('appears after 8 s without a ready event', async () => {
    device.cameraFault = 'busy';
    await launchApp();

    await advanceTimers(6000);
    expect(queryUnavailableTitle()).toBeNull();
    await advanceTimers(1000);
    expect(queryUnavailableTitle()).toBeOnTheScreen();
  });

  it('does not count time in the background', async () => {
    device.cameraFault = 'busy';
    await launchApp();

    await leaveApp();
    await advanceTimers(60_000);
    await returnToApp();

    expect(queryUnavailableTitle()).toBeNull();
  });

  it('appears when another app took the camera while this one was in the background', async () => {
    await launchApp();
    await leaveApp();
    device.cameraFault = 'busy';

    await returnToApp();
    await advanceTimers(8000);

    expect(queryUnavailableTitle()).toBeOnTheScreen();
  });

  it('is cleared by a late ready event', async () => {
    device.cameraFault = 'busy';
    await launchApp();
    await advanceTimers(10_000);

    await runEvent(() => device.cameraView.props.onCameraReady());

    expect(getButton(READY_LABEL)).toBeEnabled();
  });

  it('is cleared by Retry once the camera works', async () => {
    device.cameraFault = 'bindError';
    await launchWithoutCountdown();
    device.cameraFault = null;

    await pressButtonAndWait('Retry');
    await recordVideo();

    expect(listSavedFiles()).toHaveLength(1);
  });

  it('cancels a countdown, with the alert', async () => {
    device.cameraFault = 'busy';
    await launchApp({ settings: { countdownSec: 30 } });

    await startSession(40_000);

    expect(device.captures).toEqual([]);
    expect(listCueNames()).toEqual(['alert']);
  });
});

it('waits for the camera when the countdown ends during a rebind', async () => {
  await launchWithoutCountdown();
  await pressButton('Camera: Rear');

  await pressButton(READY_LABEL);
  expect(screen.getByText('Starting camera…')).toBeOnTheScreen();

  await waitUntilSettled();
  expect(device.captures).toMatchObject([{ props: { facing: 'front' }, stoppedAtMs: null }]);
});

describe('recordAsync', () => {
  it('resolving by itself saves the video and gives the reason', async () => {
    await launchWithoutCountdown({ durationSec: 60 });
    await startSession(5000);

    await triggerCaptureEvent('interrupt');

    expect(listSavedFiles()).toHaveLength(1);
    expect(screen.getByText('Stopped early: the camera was interrupted.')).toBeOnTheScreen();
  });

  it('resolving with an empty uri shows the error', async () => {
    await launchWithoutCountdown();
    await startSession(100);

    await triggerCaptureEvent('interrupt');

    expect(screen.getByText('Recording failed')).toBeOnTheScreen();
  });

  it('resolving to undefined shows the error', async () => {
    await launchWithoutCountdown();
    jest.spyOn(device.cameraView, 'recordAsync').mockResolvedValue(undefined);

    await startSession(1000);

    expect(screen.getByText('Recording failed')).toBeOnTheScreen();
  });

  it('rejecting shows an error after which recording works again', async () => {
    await launchWithoutCountdown();
    device.failingCalls.add('recordAsync');
    await startSession(1000);
    device.failingCalls.clear();

    await pressButtonAndWait('OK');
    await recordVideo();

    expect(listSavedFiles()).toHaveLength(1);
  });

  it('rejecting on an encoder error saves the file that remains', async () => {
    await launchWithoutCountdown();
    await startSession(5000);

    await triggerCaptureEvent('failEncoder');

    expect(listSavedFiles()).toHaveLength(1);
    expect(listPendingFiles()).toEqual([]);
  });

  it('rejecting on an encoder error warns that the video may be damaged', async () => {
    await launchWithoutCountdown();
    await startSession(5000);

    await triggerCaptureEvent('failEncoder');

    expect(screen.getByText(/The video may be damaged/)).toBeOnTheScreen();
  });

  it('rejecting after a late stop is an error, not too short', async () => {
    await launchWithoutCountdown();
    device.cameraFault = 'noFrames';

    await recordVideo(6000);

    expect(screen.getByText('Recording failed')).toBeOnTheScreen();
  });

  it('rejecting after a stop before the first frame is too short, not an error', async () => {
    await launchWithoutCountdown();
    await startSession(100);

    await pressBack();
    await waitUntilSettled();

    expect(screen.getByText('Too short to save')).toBeOnTheScreen();
    expect(getButton(READY_LABEL)).toBeEnabled();
  });

  it('staying pending without frames ends in the error and the alert', async () => {
    await launchWithoutCountdown();
    device.cameraFault = 'noFrames';

    await startSession(12_000);

    expect(screen.getByText('Recording failed')).toBeOnTheScreen();
    expect(listCueNames()).toEqual(['alert']);
  });

  it('ignoring maxDuration is stopped 3 s after the target', async () => {
    await launchWithoutCountdown({ durationSec: 10 });
    device.cameraFault = 'ignoresMaxDuration';

    await startSession(20_000);

    const [{ startedAtMs, stoppedAtMs }] = device.captures;
    expect(stoppedAtMs - startedAtMs).toBe(13_000);
  });
});

describe('a camera that does not answer a stop', () => {
  beforeEach(async () => {
    await launchWithoutCountdown();
    device.cameraFault = 'ignoresStop';
    await startSession(5000);
    await pressButton('Stop');
  });

  it('shows the error after 10 s', async () => {
    await advanceTimers(9999);
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await advanceTimers(1);
    expect(screen.getByText('The camera isn’t responding')).toBeOnTheScreen();
  });

  it('is rebound when the error is dismissed, which releases the file', async () => {
    await advanceTimers(10_000);

    await pressButtonAndWait('OK');

    expect(listSavedFiles()).toHaveLength(1);
  });

  it('keeps its unfinished file when the next recording fails', async () => {
    device.cameraView.capture = null;
    await advanceTimers(10_000);
    await pressButtonAndWait('OK');
    device.failingCalls.add('recordAsync');

    await startSession(2000);

    expect(listPendingFiles()).toMatchObject([{ captureId: 0 }]);
    expect(listSavedFiles()).toEqual([]);
  });

  it('still has its late result saved, which clears the error', async () => {
    await advanceTimers(30_000);

    await triggerCaptureEvent('interrupt');

    expect(listSavedFiles()).toHaveLength(1);
    expect(screen.getByText('Video saved')).toBeOnTheScreen();
  });

  it('does not disturb the next recording with its late result', async () => {
    const lateCapture = device.cameraView.capture;
    device.cameraView.capture = null;
    device.cameraFault = null;
    await advanceTimers(10_000);
    await pressButtonAndWait('OK');
    await startSession(2000);

    await triggerCaptureEvent('interrupt', lateCapture);

    expect(listSavedFiles()).toMatchObject([{ captureId: 0 }]);
    expect(getButton('Stop')).toBeOnTheScreen();
    expect(listCueNames()).toEqual(['alert']);
  });
});
