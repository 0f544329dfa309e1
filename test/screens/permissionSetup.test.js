import { screen, within } from '@testing-library/react-native';
import { device } from '../fakes/device';
import {
  advanceTimers,
  countNativeCalls,
  getButton,
  launchApp,
  leaveApp,
  pressButtonAndWait,
  queryButton,
  renderApp,
  returnToApp,
} from '../helpers/app';
import { READY_LABEL } from '../helpers/recorder';

const getCameraCard = () => within(screen.getByTestId('Camera card'));

it.each([
  ['undetermined', 'Not asked', 'Allow'],
  ['denied', 'Denied', 'Allow'],
  ['blocked', 'Blocked', 'Open settings'],
])('shows status %s as "%s" with "%s"', async (status, expectedLabel, expectedAction) => {
  device.permissions.camera = status;
  await launchApp();

  expect(getCameraCard().getByText(expectedLabel)).toBeOnTheScreen();
  expect(getCameraCard().getByText(expectedAction)).toBeOnTheScreen();
});

it('stays open after the grant until Continue leads to the Recorder', async () => {
  device.permissions.camera = 'undetermined';
  await launchApp();

  await pressButtonAndWait('Allow: Camera');
  expect(getCameraCard().getByText('Granted')).toBeOnTheScreen();

  await pressButtonAndWait('Continue');
  expect(getButton(READY_LABEL)).toBeEnabled();
});

it('enables the native view of Continue explicitly, which Android needs', async () => {
  device.permissions.camera = 'undetermined';
  await launchApp();

  await pressButtonAndWait('Allow: Camera');

  expect(getButton('Continue').props.accessibilityState.disabled).toBe(false);
});

it('opens the system settings for a blocked permission', async () => {
  device.permissions.camera = 'blocked';
  await launchApp();

  await pressButtonAndWait('Open settings: Camera');

  expect(countNativeCalls('openSettings')).toBe(1);
});

it('prompts instead of opening the settings when the blocked flag is stale', async () => {
  device.permissions.camera = 'blocked';
  device.unblockedPermissions.add('camera');
  await launchApp();

  await pressButtonAndWait('Open settings: Camera');

  expect(getCameraCard().getByText('Granted')).toBeOnTheScreen();
  expect(countNativeCalls('openSettings')).toBe(0);
});

it('does not open the settings right after the user blocks a permission', async () => {
  device.permissions.camera = 'denied';
  device.promptAnswers.camera = 'blocked';
  await launchApp();

  await pressButtonAndWait('Allow: Camera');

  expect(getButton('Open settings: Camera')).toBeOnTheScreen();
  expect(countNativeCalls('openSettings')).toBe(0);
});

it('picks up a permission that was granted in the system settings', async () => {
  device.permissions.camera = 'blocked';
  await launchApp();

  await leaveApp();
  device.permissions.camera = 'granted';
  await returnToApp();

  expect(getButton('Continue')).toBeEnabled();
});

it('replaces the Recorder when a required permission was revoked meanwhile', async () => {
  await launchApp();

  await leaveApp();
  device.permissions.camera = 'denied';
  await returnToApp();

  expect(getButton('Allow: Camera')).toBeOnTheScreen();
  expect(device.cameraView).toBeNull();
});

it('says that video has no sound once the microphone is denied', async () => {
  device.permissions = { camera: 'undetermined', microphone: 'undetermined' };
  device.promptAnswers.microphone = 'denied';
  await launchApp();

  await pressButtonAndWait('Allow: Microphone');

  expect(screen.getByText('You can still record, but without sound.')).toBeOnTheScreen();
});

it('requires Storage on Android 9', async () => {
  device.apiLevel = 28;
  device.permissions.storage = 'undetermined';
  await launchApp();
  expect(getButton('Continue')).toBeDisabled();

  await pressButtonAndWait('Allow: Storage');

  expect(getButton('Continue')).toBeEnabled();
});

it('reports a request that fails', async () => {
  device.permissions.camera = 'undetermined';
  device.failingCalls.add('request camera permission');
  await launchApp();

  await pressButtonAndWait('Allow: Camera');

  expect(screen.getByText('Couldn’t ask for permission')).toBeOnTheScreen();
});

it('keeps the splash screen until the Recorder is the first screen shown', async () => {
  renderApp();
  expect(queryButton('Continue')).toBeNull();
  expect(device.isSplashVisible).toBe(true);

  await advanceTimers(0);
  await advanceTimers(0);

  expect(getButton(READY_LABEL)).toBeOnTheScreen();
  expect(device.isSplashVisible).toBe(false);
});
