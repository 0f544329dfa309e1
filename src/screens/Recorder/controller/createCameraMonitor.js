import { createStore } from 'zustand/vanilla';

const CAMERA_READY_TIMEOUT_MS = 8000;

/**
 * Tracks `cameraStatus`: 'starting', 'ready' or 'unavailable'. Camera-in-use and hardware errors
 * never reach JavaScript, so a missing ready event counts as a failure, which a late one clears.
 */
export function createCameraMonitor() {
  const store = createStore(() => ({ cameraStatus: 'starting' }));
  let timerId;

  const cancelTimeout = () => clearTimeout(timerId);

  function setStatus(cameraStatus) {
    cancelTimeout();
    if (cameraStatus === 'starting') {
      timerId = setTimeout(() => setStatus('unavailable'), CAMERA_READY_TIMEOUT_MS);
    }
    store.setState({ cameraStatus });
  }

  return { store, getStatus: () => store.getState().cameraStatus, setStatus, cancelTimeout };
}
