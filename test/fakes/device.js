import { MEBIBYTE } from '../../src/constants/limits';

/** The simulated phone that all library fakes share. Tests arrange and inspect it directly. */
export const device = {};

const ALL_QUALITIES = { SD: true, HD: true, FHD: true };

export function resetDevice() {
  Object.assign(device, {
    apiLevel: 33,
    /** The space available to the files below. */
    capacityBytes: 20_000 * MEBIBYTE,
    /** uri → { sizeBytes, modifiedAtMs, captureId, durationMs, isPlayable } */
    files: new Map(),
    directories: new Set(),
    mediaRows: [],
    nextRowNumber: 1,
    storedValues: new Map(),

    permissions: { camera: 'granted', microphone: 'granted', storage: 'granted' },
    /** How the user answers each permission prompt: 'granted', 'denied' or 'blocked'. */
    promptAnswers: {},
    /** Permissions that the system would prompt for although Expo has stored them as blocked. */
    unblockedPermissions: new Set(),
    isDeletionRefused: false,

    lenses: {
      back: { isAvailable: true, hasTorch: true, ...ALL_QUALITIES },
      front: { isAvailable: true, hasTorch: false, ...ALL_QUALITIES, FHD: false },
    },
    /** One of 'busy', 'bindError', 'noFrames', 'ignoresMaxDuration' and 'ignoresStop', or null. */
    cameraFault: null,
    /** Every accepted recordAsync call: { id, startedAtMs, stoppedAtMs, props, finishedBytes } */
    captures: [],
    /** { name, startedAtMs, endedAtMs } */
    playedCues: [],
    sharedFiles: [],
    videoPlayers: [],

    /** Names of the native calls made so far, and of those that are set to fail. */
    nativeCalls: [],
    failingCalls: new Set(),
  });
  resetProcessState();
}

/** Resets what does not outlive the app's process. */
export function resetProcessState() {
  Object.assign(device, {
    cameraView: null,
    audioMode: null,
    isKeptAwake: false,
    isSplashVisible: true,
    isDeleteDialogOpen: false,
    closeShareSheet: null,
  });
}

export function getFreeBytes() {
  const usedBytes = [...device.files.values()].reduce((total, file) => total + file.sizeBytes, 0);
  return Math.max(0, device.capacityBytes - usedBytes);
}

export function setFreeBytes(freeBytes) {
  device.capacityBytes += freeBytes - getFreeBytes();
}

export const hasStorageAccess = () =>
  device.apiLevel > 28 || device.permissions.storage === 'granted';
