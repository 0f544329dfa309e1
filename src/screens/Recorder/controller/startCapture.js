import { resolveStopReason } from '../../../domain/stopReason';
import { canFitCopy } from '../../../domain/storage';

const STORAGE_POLL_INTERVAL_MS = 2000;
/** maxDuration measures media time and stops the camera; the timer covers the case that it does not. */
const FALLBACK_STOP_DELAY_MS = 3000;
const STOP_TIMEOUT_MS = 10_000;
/** A camera that delivers no frames reports nothing; its file merely stays empty. */
const FIRST_DATA_TIMEOUT_MS = 10_000;

/**
 * Runs one recordAsync call together with the timers that supervise it. `onStop` fires once, when
 * a stop is requested or the camera stops by itself. `onTimeout` fires if the camera does not
 * answer a stop. `outcomePromise` never rejects.
 */
export function startCapture({ camera, targetMs, getFreeBytes, getCaptureSizeBytes, callbacks }) {
  const startedAtMs = performance.now();
  const getElapsedMs = () => performance.now() - startedAtMs;
  const timerIds = {};
  let stopInfo = null;
  let freeBytes = Infinity;

  const clearTimers = () => Object.values(timerIds).forEach((timerId) => clearTimeout(timerId));

  function markStopped(requestedReason) {
    stopInfo = { requestedReason, elapsedMs: getElapsedMs() };
    clearTimers();
    callbacks.onStop();
  }

  function stopCapture(requestedReason) {
    if (!stopInfo) {
      camera.stopRecording();
      markStopped(requestedReason);
      timerIds.stopTimeout = setTimeout(callbacks.onTimeout, STOP_TIMEOUT_MS);
    }
  }

  function scheduleTick() {
    timerIds.tick = setTimeout(
      () => {
        callbacks.onTick(Math.min(getElapsedMs(), targetMs ?? Infinity));
        scheduleTick();
      },
      Math.ceil(1000 - (getElapsedMs() % 1000)),
    );
  }

  async function updateFreeBytes() {
    freeBytes = await getFreeBytes().catch(() => freeBytes);
  }

  async function pollStorage() {
    timerIds.poll = setTimeout(pollStorage, STORAGE_POLL_INTERVAL_MS);
    await updateFreeBytes();
    const sizeBytes = getCaptureSizeBytes();
    if (!canFitCopy({ freeBytes, sizeBytes })) {
      stopCapture('storage');
    } else if (sizeBytes === 0 && getElapsedMs() >= FIRST_DATA_TIMEOUT_MS) {
      stopCapture('interrupted');
    }
  }

  async function finishCapture(fileUri) {
    if (!stopInfo) {
      markStopped(null);
    }
    clearTimers();
    await updateFreeBytes();
    const hasFileUri = fileUri !== null;
    return {
      fileUri,
      stopReason: resolveStopReason({ ...stopInfo, hasFileUri, targetMs, freeBytes }),
    };
  }

  const outcomePromise = camera
    .recordAsync(targetMs === null ? {} : { maxDuration: targetMs / 1000 })
    // The result is undefined after an unmount, and its uri is '' before the first key frame.
    .then((result) => result?.uri || null)
    .catch(() => null)
    .then(finishCapture);

  scheduleTick();
  timerIds.poll = setTimeout(pollStorage, STORAGE_POLL_INTERVAL_MS);
  if (targetMs !== null) {
    timerIds.fallback = setTimeout(
      () => stopCapture('duration'),
      targetMs + FALLBACK_STOP_DELAY_MS,
    );
  }

  return { stopCapture, outcomePromise };
}
