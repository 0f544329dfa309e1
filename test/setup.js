import { cleanupAsync } from '@testing-library/react-native';
import { AppState, Dimensions, Platform } from 'react-native';
import { addAppStateListener, installProcess } from './fakes/appProcess';
import { device, resetDevice } from './fakes/device';

jest.mock('expo-audio', () => require('./fakes/expoAudio'));
jest.mock('expo-camera', () => require('./fakes/expoCamera'));
jest.mock('expo-file-system', () => require('./fakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('./fakes/expoFileSystem'));
jest.mock('expo-media-library', () => require('./fakes/expoMediaLibrary'));
jest.mock('expo-video', () => require('./fakes/expoVideo'));
jest.mock('expo-keep-awake', () => require('./fakes/minorNativeModules').expoKeepAwake);
jest.mock('expo-linking', () => require('./fakes/minorNativeModules').expoLinking);
jest.mock('expo-sharing', () => require('./fakes/minorNativeModules').expoSharing);
jest.mock('expo-splash-screen', () => require('./fakes/minorNativeModules').expoSplashScreen);
jest.mock('expo-video-thumbnails', () => require('./fakes/minorNativeModules').expoVideoThumbnails);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakes/minorNativeModules').asyncStorage,
);
jest.mock('expo-constants', () => ({ expoConfig: require('../app.json').expo }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) =>
    ({ CameraCapabilities: require('./fakes/minorNativeModules').cameraCapabilities })[name],
}));

Object.defineProperty(Platform, 'Version', { get: () => device.apiLevel });

// The device locale. Node reads its own at start-up, so an environment variable would come too late.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locale = 'en-GB', options) {
    super(locale, options);
  }
};

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 11, 18, 41, 0),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  installProcess();
  resetDevice();
  AppState.addEventListener = addAppStateListener;
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  consoleMessages = [];
  for (const methodName of ['warn', 'error']) {
    jest.spyOn(console, methodName).mockImplementation((...args) => consoleMessages.push(args));
  }
});

afterEach(async () => {
  // Unmounting clears timers, so it has to happen while they are still fake.
  await cleanupAsync();
  jest.clearAllTimers();
  jest.useRealTimers();
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output: ${consoleMessages[0].join(' ')}`);
  }
});
