import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../fakes/device';
import {
  advanceTimers,
  getButton,
  launchApp,
  pressButton,
  pressButtonAndWait,
  pressElement,
  queryButton,
  relaunchApp,
  runEvent,
} from '../helpers/app';
import {
  launchWithoutCountdown,
  listSavedFiles,
  readStoredValue,
  recordVideo,
  startSession,
} from '../helpers/recorder';

const getOption = (name) => screen.getByRole('radio', { name });
const queryFlash = () => screen.queryByRole('switch', { name: 'Flash' });

describe('sheets', () => {
  it('applies a preset and closes, in two taps', async () => {
    await launchApp();

    await pressButton('Duration: Off');
    await pressElement(getOption('2 min'));

    expect(getButton('Duration: 2:00')).toBeOnTheScreen();
    expect(queryButton('Done')).toBeNull();
  });

  it('steps the countdown by one second', async () => {
    await launchApp();

    await pressButton('Countdown: 5 s');
    await pressButton('More seconds');
    await pressButton('Done');

    expect(getButton('Countdown: 6 s')).toBeOnTheScreen();
  });

  it('repeats a held stepper up to the limit', async () => {
    await launchApp({ settings: { countdownSec: 50 } });
    await pressButton('Countdown: 50 s');

    await runEvent(() => fireEvent(getButton('More seconds'), 'longPress'));
    await advanceTimers(5000);

    expect(readStoredValue('recorderSettings').countdownSec).toBe(60);
    expect(getButton('More seconds')).toBeDisabled();
  });

  it('stops repeating when the stepper is released', async () => {
    await launchApp();
    await pressButton('Countdown: 5 s');
    await runEvent(() => fireEvent(getButton('More seconds'), 'longPress'));
    await advanceTimers(100);

    await runEvent(() => fireEvent(getButton('More seconds'), 'pressOut'));
    await advanceTimers(2000);

    expect(readStoredValue('recorderSettings').countdownSec).toBe(6);
  });

  it('disables an unsupported quality and says why', async () => {
    await launchApp({ settings: { cameraFacing: 'front' } });

    await pressButton('Quality: HD');

    expect(getOption('FHD')).toBeDisabled();
    expect(getOption('FHD')).toHaveTextContent(/Not supported by the front camera/);
  });
});

describe('camera', () => {
  it.each([
    ['SD', '480p', 2_500_000],
    ['HD', '720p', 6_000_000],
    ['FHD', '1080p', 12_000_000],
  ])('records %s at %s and %i bit/s', async (quality, videoQuality, videoBitrate) => {
    await launchWithoutCountdown({ quality });

    await recordVideo();

    expect(device.captures[0].props).toMatchObject({ videoQuality, videoBitrate });
  });

  it('restores the preferred quality on the camera that supports it', async () => {
    await launchApp({ settings: { quality: 'FHD' } });

    await pressButtonAndWait('Camera: Rear');
    await pressButtonAndWait('Camera: Front');

    expect(getButton('Quality: FHD')).toBeOnTheScreen();
  });

  it('uses the only lens and hides the toggle', async () => {
    device.lenses.back.isAvailable = false;
    await launchApp();

    expect(device.cameraView.props.facing).toBe('front');
    expect(queryButton(/^Camera/)).toBeNull();
  });

  it('records when the capabilities cannot be read', async () => {
    device.failingCalls.add('getCapabilitiesAsync');
    await launchWithoutCountdown();

    await recordVideo();

    expect(listSavedFiles()).toHaveLength(1);
  });

  it('is released while another screen is open', async () => {
    await launchApp();

    await pressButtonAndWait('Settings');

    expect(device.cameraView).toBeNull();
  });
});

describe('flash', () => {
  it('turns the torch on only while recording', async () => {
    await launchApp({ settings: { countdownSec: 2 } });
    await pressElement(queryFlash());

    await startSession(1000);
    expect(device.cameraView.props.enableTorch).toBe(false);
    await advanceTimers(3000);
    expect(device.cameraView.props.enableTorch).toBe(true);
    await pressButtonAndWait('Stop');
    expect(device.cameraView.props.enableTorch).toBe(false);
  });

  it('is hidden and ignored on a camera without a torch', async () => {
    await launchWithoutCountdown({ cameraFacing: 'front', flashOn: true });

    await startSession(1000);

    expect(queryFlash()).toBeNull();
    expect(device.cameraView.props.enableTorch).toBe(false);
  });
});

describe('persistence', () => {
  it('restores a change after a relaunch', async () => {
    await launchApp();
    await pressButton('Camera: Rear');

    await relaunchApp();

    expect(getButton('Camera: Front')).toBeOnTheScreen();
  });

  it('stores the documented format', async () => {
    await launchApp();

    await pressElement(queryFlash());

    expect(readStoredValue('recorderSettings')).toEqual({
      countdownSec: 5,
      durationSec: null,
      cameraFacing: 'back',
      quality: 'HD',
      flashOn: true,
      soundCuesEnabled: true,
      updatedAt: new Date().toISOString(),
    });
  });

  it('uses the defaults when the stored value is not JSON', async () => {
    device.storedValues.set('recorderSettings', '{"countdownSec": 1');
    await launchApp();

    expect(getButton('Countdown: 5 s')).toBeOnTheScreen();
  });

  it('applies a change that cannot be stored, and says so', async () => {
    device.failingCalls.add('AsyncStorage.setItem');
    await launchApp();

    await pressButton('Camera: Rear');

    expect(getButton('Camera: Front')).toBeOnTheScreen();
    expect(screen.getByText('Setting not saved')).toBeOnTheScreen();
  });
});
