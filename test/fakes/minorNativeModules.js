import { callNative, performWrite, waitForNativeTimeout } from './appProcess';
import { device } from './device';
import { CACHE_DIRECTORY, getBaseName, readFile, writeFile } from './storage';

export const FRAME_EXTRACTION_MS = 100;
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const asyncStorage = {
  getItem: (key) =>
    callNative('AsyncStorage.getItem', () => {
      const value = device.storedValues.get(key) ?? null;
      if (value?.length > CURSOR_WINDOW_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value;
    }),
  setItem: (key, value) =>
    callNative('AsyncStorage.setItem', () =>
      performWrite(() => device.storedValues.set(key, value)),
    ),
};

export const cameraCapabilities = {
  getCapabilitiesAsync: (facing) =>
    callNative('getCapabilitiesAsync', () =>
      device.lenses[facing].isAvailable ? device.lenses[facing] : { isAvailable: false },
    ),
};

const setKeptAwake = (isKeptAwake) =>
  callNative('keepAwake', () => Object.assign(device, { isKeptAwake }));

export const expoKeepAwake = {
  activateKeepAwakeAsync: () => setKeptAwake(true),
  deactivateKeepAwake: () => setKeptAwake(false),
};

export const expoLinking = { openSettings: () => callNative('openSettings', () => {}) };

export const expoSplashScreen = { hide: () => Object.assign(device, { isSplashVisible: false }) };

export const expoSharing = {
  /** Stays pending until a test calls device.closeShareSheet. */
  shareAsync: (uri, { mimeType }) =>
    callNative('shareAsync', async () => {
      if (device.closeShareSheet || !uri.startsWith('file://') || !readFile(uri)) {
        throw new Error(`Cannot share uri=${uri}: unreadable, or another sheet is open`);
      }
      device.sharedFiles.push({ ...readFile(uri), name: getBaseName(uri), mimeType });
      await new Promise((resolve) => Object.assign(device, { closeShareSheet: resolve }));
      device.closeShareSheet = null;
    }),
};

export const expoVideoThumbnails = {
  getThumbnailAsync: (videoUri, { time }) =>
    callNative('getThumbnailAsync', async () => {
      const uri = `${CACHE_DIRECTORY}/VideoThumbnails/${device.nativeCalls.length}.jpg`;
      const isPlayable = readFile(videoUri)?.isPlayable;
      await waitForNativeTimeout(FRAME_EXTRACTION_MS);
      if (!isPlayable || !Number.isInteger(time)) {
        throw new Error(`Could not generate a thumbnail: videoUri=${videoUri}, time=${time}`);
      }
      writeFile(uri, { sizeBytes: 100, videoUri, timeMs: time });
      return { uri };
    }),
};
