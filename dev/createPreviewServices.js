import appConfig from '../app.json';
import { getUriFileName } from '../src/domain/fileNames';
import { createSoundCues } from '../src/services/soundCues';
import { AD_SLOTS } from './fakes/adSlots';
import { createFakeCamera } from './fakes/createFakeCamera';
import { createFakeFileSystem } from './fakes/createFakeFileSystem';
import { createFakeMediaServices } from './fakes/createFakeMediaServices';
import { createFakePermissions } from './fakes/createFakePermissions';

function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
  };
}

/** Escape stands in for Android's back button. */
function addBackListener(listener) {
  const handleKeyUp = ({ key }) => key === 'Escape' && listener();
  addEventListener('keyup', handleKeyUp);
  return { remove: () => removeEventListener('keyup', handleKeyUp) };
}

function FailingAdSlot() {
  throw new Error('Cannot render AdSlot: fault=renderError');
}

/** The interface of createDeviceServices, implemented in memory for a browser. */
export function createPreviewServices(scenario) {
  const fileSystem = createFakeFileSystem(scenario);
  return {
    ...createFakeMediaServices(scenario, fileSystem),
    AdSlot: scenario.fault === 'renderError' ? FailingAdSlot : AD_SLOTS[scenario.ads],
    addBackListener,
    appVersion: appConfig.expo.version,
    camera: createFakeCamera(scenario, fileSystem),
    fileSystem,
    keyValueStorage: createMemoryStorage(),
    permissions: createFakePermissions(scenario),
    soundCues: createSoundCues(),
    hideSplashScreen: () => {},
    isScreenReaderEnabled: async () => false,
    setKeepAwake: async () => {},

    /** A download stands in for the share sheet. */
    async shareFile(fileUri) {
      if (scenario.fault === 'shareUnavailable') {
        throw new Error(`Cannot share fileUri=${fileUri}: fault=${scenario.fault}`);
      }
      const link = { href: fileUri, download: getUriFileName(fileUri) };
      Object.assign(document.createElement('a'), link).click();
    },
  };
}
