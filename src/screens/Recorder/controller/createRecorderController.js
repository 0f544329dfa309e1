import { createStore } from 'zustand/vanilla';
import {
  INITIAL_SESSION,
  isSessionActive,
  reduceRecorderSession,
} from '../../../domain/recorderSession';
import { getStorageWarning } from '../../../domain/storage';
import { createCameraMonitor } from './createCameraMonitor';
import { createWakeLock } from './createWakeLock';
import { runRecorderSession } from './runRecorderSession';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Turns user input, camera events and app state into recorder sessions. It lives outside React
 * because Android suspends timers and view updates in the background, which is exactly when a
 * recording must be stopped and saved.
 */
export function createRecorderController({ services, pendingRepository, onNotice }) {
  const store = createStore(() => ({ session: INITIAL_SESSION, storageWarning: null }));
  const cameraMonitor = createCameraMonitor();
  const wakeLock = createWakeLock(services.setKeepAwake);
  let camera = null;
  let isForeground = true;
  let sessionHandle = null;
  let lastPressedAtMs = -Infinity;

  const getSession = () => store.getState().session;

  function updateWakeLock() {
    if (isSessionActive(getSession().state)) {
      wakeLock.acquire();
    } else if (camera && isForeground) {
      wakeLock.acquireUntilIdleTimeout();
    } else {
      wakeLock.release();
    }
  }

  function dispatchEvent(event) {
    store.setState({ session: reduceRecorderSession(getSession(), event) });
    updateWakeLock();
  }

  const canStartSession = () =>
    getSession().state === 'idle' &&
    camera !== null &&
    isForeground &&
    cameraMonitor.getStatus() !== 'unavailable';

  function startSession(options) {
    if (!canStartSession()) {
      return;
    }
    const sessionId = getSession().id + 1;
    const dispatch = (event) => dispatchEvent({ ...event, sessionId });
    dismissStorageWarning();
    sessionHandle = runRecorderSession(
      { services, pendingRepository, camera, cameraMonitor, dispatch, onNotice },
      options,
    );
  }

  async function checkStorageAndStart(options) {
    // If the free space is unknown, recording is better than refusing.
    const freeBytes = await services.fileSystem.getFreeBytes().catch(() => Infinity);
    const storageWarning = getStorageWarning({ ...options, freeBytes });
    if (!storageWarning) {
      startSession(options);
    } else if (canStartSession()) {
      store.setState({ storageWarning });
    }
  }

  function ignoreDoubleTap(handlePress) {
    return (...args) => {
      if (performance.now() - lastPressedAtMs >= DOUBLE_TAP_INTERVAL_MS) {
        lastPressedAtMs = performance.now();
        handlePress(...args);
      }
    };
  }

  function restartCamera() {
    cameraMonitor.setStatus('starting');
    camera?.resumePreview().catch(() => cameraMonitor.setStatus('unavailable'));
  }

  function dismissError() {
    const { id, state, errorCode } = getSession();
    dispatchEvent({ type: 'errorDismissed', sessionId: id });
    // A rebind replaces the native recorder, which may be stuck after a camera error.
    if (state === 'error' && errorCode !== 'saveFailed') {
      restartCamera();
    }
  }

  const dismissStorageWarning = () => store.setState({ storageWarning: null });

  cameraMonitor.store.subscribe(({ cameraStatus }) =>
    sessionHandle?.handleCameraStatus(cameraStatus),
  );

  return {
    store,
    cameraStore: cameraMonitor.store,
    setCameraStatus: cameraMonitor.setStatus,
    restartCamera,
    dismissError,
    reportUserActivity: updateWakeLock,

    /** The ref callback of the camera view: `newCamera` is null when the view unmounts. */
    setCamera(newCamera) {
      if (!newCamera) {
        sessionHandle?.endSession('interrupted');
        cameraMonitor.cancelTimeout();
      }
      camera = newCamera;
      updateWakeLock();
    },

    setForeground(newIsForeground) {
      isForeground = newIsForeground;
      if (!isForeground) {
        sessionHandle?.endSession('background');
        cameraMonitor.cancelTimeout();
      } else if (camera && !isSessionActive(getSession().state)) {
        // Another app may have taken the camera meanwhile, which only a rebind reveals.
        restartCamera();
      }
      updateWakeLock();
    },

    pressMainButton: ignoreDoubleTap((options) => {
      if (getSession().state === 'idle') {
        checkStorageAndStart(options);
      } else {
        sessionHandle.endSession('manual');
      }
    }),

    confirmStorageWarning(options) {
      // The second half of a double tap on the dialog can land on the main button.
      lastPressedAtMs = performance.now();
      dismissStorageWarning();
      startSession(options);
    },

    dismissStorageWarning,

    // The second half of a double tap on the main button lands on the warning's backdrop.
    pressWarningBackdrop: ignoreDoubleTap(dismissStorageWarning),

    /** Returns whether the press was consumed. */
    pressBack() {
      const { state } = getSession();
      if (state === 'error') {
        dismissError();
      } else {
        sessionHandle?.endSession('manual');
      }
      return state !== 'idle';
    },
  };
}
