import { device } from '../fakes/device';
import { ALBUM_DIRECTORY, listFiles, PENDING_DIRECTORY } from '../fakes/storage';
import { advanceTimers, launchApp, pressButton, pressButtonAndWait } from './app';

export const READY_LABEL = 'I’m ready';

export const listSavedFiles = () => listFiles(ALBUM_DIRECTORY);
export const listPendingFiles = () => listFiles(PENDING_DIRECTORY);
export const listCueNames = () => device.playedCues.map(({ name }) => name);
export const readStoredValue = (key) => JSON.parse(device.storedValues.get(key));

export const launchWithoutCountdown = (settings) =>
  launchApp({ settings: { countdownSec: 0, ...settings } });

/** Taps "I'm ready" and lets `elapsedMs` pass. */
export async function startSession(elapsedMs) {
  await pressButton(READY_LABEL);
  await advanceTimers(elapsedMs);
}

/** Needs a countdown of 0. */
export async function recordVideo(elapsedMs = 3000) {
  await startSession(elapsedMs);
  await pressButtonAndWait('Stop');
}
