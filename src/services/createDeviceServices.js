import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { AdSlot } from './AdSlot';
import { camera } from './camera';
import { fileSystem } from './fileSystem';
import { createMediaStore } from './mediaStore';
import { createPermissions } from './permissions';
import { createSoundCues } from './soundCues';

const THUMBNAIL_JPEG_QUALITY = 0.6;

/** Everything that only a phone provides. dev/createPreviewServices.js has the same interface. */
export function createDeviceServices() {
  return {
    AdSlot,
    appVersion: Constants.expoConfig.version,
    camera,
    fileSystem,
    keyValueStorage: AsyncStorage,
    mediaStore: createMediaStore(Platform.Version),
    permissions: createPermissions(Platform.Version),
    soundCues: createSoundCues(),
    hideSplashScreen,

    /** `listener` returns true to consume the press. */
    addBackListener: (listener) => BackHandler.addEventListener('hardwareBackPress', listener),

    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),

    /** Resolves to the uri of a new full-resolution JPEG, which the caller owns. */
    async extractFrame(videoUri, timeMs) {
      const frame = await getThumbnailAsync(videoUri, {
        time: timeMs,
        quality: THUMBNAIL_JPEG_QUALITY,
      });
      return frame.uri;
    },

    /** Accepts only file:// uris, and rejects while another share sheet is open. */
    shareFile: (fileUri) => shareAsync(fileUri, { mimeType: 'video/mp4' }),
  };
}
