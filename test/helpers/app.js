import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { killProcess, setForeground, startNewProcess } from '../fakes/appProcess';
import { device } from '../fakes/device';

const INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
/** Long enough for the camera to bind and for a save or a system dialog to finish. */
const SETTLE_MS = 1500;
const RENDER_INTERVAL_MS = 250;
const MAX_RENDER_COUNT = 40;

let rootElement;

/** Advances the clock in steps, because React renders only when an act() ends. */
export async function advanceTimers(durationMs) {
  const stepMs = Math.max(RENDER_INTERVAL_MS, Math.ceil(durationMs / MAX_RENDER_COUNT));
  let remainingMs = durationMs;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export const waitUntilSettled = () => advanceTimers(SETTLE_MS);

/** Runs `triggerEvent`, and then everything that follows from it without the clock moving. */
export async function runEvent(triggerEvent) {
  // A handler's promise is not awaited: it may need the clock to move.
  await act(async () => {
    triggerEvent();
  });
  await advanceTimers(0);
}

/** Renders the first frame of the app, with the production services over the library fakes. */
export function renderApp({ settings, services } = {}) {
  if (settings) {
    device.storedValues.set('recorderSettings', JSON.stringify(settings));
  }
  rootElement = (
    <SafeAreaInsetsContext value={INSETS}>
      <App services={{ ...createDeviceServices(), ...services }} />
    </SafeAreaInsetsContext>
  );
  render(rootElement);
}

export async function launchApp(options) {
  renderApp(options);
  await advanceTimers(0);
  await waitUntilSettled();
}

export async function relaunchApp() {
  await runEvent(killProcess);
  screen.unmount();
  startNewProcess();
  await launchApp();
}

/** Android does this after a change of font size or locale. The process lives on. */
export async function recreateActivity() {
  screen.unmount();
  render(rootElement);
  await advanceTimers(0);
  await waitUntilSettled();
}

export const setWindowSize = (width, height) =>
  runEvent(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });

export const pressElement = (element) => runEvent(() => fireEvent.press(element));
export const pressButton = (name) => pressElement(getButton(name));

export async function pressButtonAndWait(name) {
  await pressButton(name);
  await waitUntilSettled();
}

export const pressBack = () => runEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const touchScreen = () =>
  runEvent(() => screen.getByTestId('screen').props.onStartShouldSetResponderCapture());

/** The activity pauses first; CameraX loses the camera when it then stops. */
export const leaveApp = () =>
  runEvent(() => {
    setForeground(false);
    device.cameraView?.interruptCapture();
  });

export async function returnToApp() {
  await runEvent(() => setForeground(true));
  await waitUntilSettled();
}

export const countNativeCalls = (name) =>
  device.nativeCalls.filter((callName) => callName === name).length;
