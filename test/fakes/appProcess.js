import { device, resetProcessState } from './device';

// Android's rules for the app's process: background, frozen timers, native calls and kills.

let currentProcess;
let setUnfrozenTimeout;

const createProcess = () => ({
  isAlive: true,
  isForeground: true,
  remainingWriteCount: Infinity,
  overdueTimers: new Map(),
  appStateListeners: new Set(),
});

/** Call this after jest.useFakeTimers(). JS timers that expire in the background fire on return. */
export function installProcess() {
  const { setTimeout: setFakeTimeout, clearTimeout: clearFakeTimeout } = globalThis;
  currentProcess = createProcess();
  setUnfrozenTimeout = setFakeTimeout;

  globalThis.setTimeout = (callback, delayMs) => {
    const owner = currentProcess;
    const timerId = setFakeTimeout(() => {
      if (owner.isAlive && owner.isForeground) {
        callback();
      } else {
        owner.overdueTimers.set(timerId, callback);
      }
    }, delayMs);
    return timerId;
  };
  globalThis.clearTimeout = (timerId) => {
    currentProcess.overdueTimers.delete(timerId);
    clearFakeTimeout(timerId);
  };
  // Jest restores the real functions through the markers that it put on its own.
  Object.assign(setTimeout, setFakeTimeout);
  Object.assign(clearTimeout, clearFakeTimeout);
}

export const isProcessAlive = () => currentProcess.isAlive;
export const isProcessForeground = () => currentProcess.isForeground;

export function addAppStateListener(_, listener) {
  const { appStateListeners } = currentProcess;
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

export function setForeground(isForeground) {
  if (currentProcess.isForeground === isForeground) {
    return;
  }
  currentProcess.isForeground = isForeground;
  currentProcess.appStateListeners.forEach((listener) =>
    listener(isForeground ? 'active' : 'background'),
  );
  if (isForeground) {
    currentProcess.overdueTimers.forEach((callback, timerId) => {
      currentProcess.overdueTimers.delete(timerId);
      callback();
    });
  }
}

export function killProcess() {
  currentProcess.isAlive = false;
  device.cameraView?.abortCapture();
}

/** Kills the process right after its next `writeCount` writes to persistent storage. */
export function killProcessAfterWrites(writeCount) {
  currentProcess.remainingWriteCount = writeCount;
}

export function startNewProcess() {
  currentProcess = createProcess();
  resetProcessState();
}

/** Every fake that changes persistent state does it through this function. */
export function performWrite(writeState) {
  if (currentProcess.isAlive) {
    writeState();
    currentProcess.remainingWriteCount -= 1;
    if (currentProcess.remainingWriteCount === 0) {
      killProcess();
    }
  }
}

/** A native timer runs in the background too, but dies with the process. */
export function setNativeTimeout(callback, delayMs) {
  const owner = currentProcess;
  setUnfrozenTimeout(() => owner.isAlive && callback(), delayMs);
}

export const waitForNativeTimeout = (delayMs) =>
  new Promise((resolve) => setNativeTimeout(resolve, delayMs));

/** A system dialog pauses the activity while it is open. */
export async function showSystemDialog() {
  setForeground(false);
  await waitForNativeTimeout(200);
  setForeground(true);
}

export function callNativeSync(name, runCall) {
  device.nativeCalls.push(name);
  if (device.failingCalls.has(name)) {
    throw new Error(`Native call failed: name=${name}`);
  }
  return runCall();
}

/** The promise never settles if the process is killed before or during the call. */
export function callNative(name, runCall) {
  const owner = currentProcess;
  return new Promise((resolve, reject) => {
    if (owner.isAlive) {
      (async () => callNativeSync(name, runCall))().then(
        (result) => owner.isAlive && resolve(result),
        (error) => owner.isAlive && reject(error),
      );
    }
  });
}
