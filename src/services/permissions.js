import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { LEGACY_STORAGE_MAX_API_LEVEL } from '../constants/limits';

const PERMISSION_CALLS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  // writeOnly=false, because listing the album needs read access.
  storage: { get: () => getPermissionsAsync(false), request: () => requestPermissionsAsync(false) },
};

const parseStatus = ({ status, canAskAgain }) =>
  status === 'denied' && !canAskAgain ? 'blocked' : status;

/** `name` is a key of PERMISSION_CALLS. */
export function createPermissions(apiLevel) {
  return {
    async getStatus(name) {
      if (name === 'storage' && apiLevel > LEGACY_STORAGE_MAX_API_LEVEL) {
        return 'notRequired';
      }
      return parseStatus(await PERMISSION_CALLS[name].get());
    },
    requestPermission: async (name) => parseStatus(await PERMISSION_CALLS[name].request()),
    openSystemSettings: () => openSettings(),
  };
}
