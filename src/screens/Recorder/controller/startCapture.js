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
 * answer a stop. Neither returned promise rejects.
 */
export function startCapture({ camera, durationSec, getFreeBytes, getCaptureSize, callbacks }) {
  const targetMs = durationSec === null ? null : durationSec * 1000;
  const startedAtMs = performance.now();
  const getElapsedMs = () => performance.now() - startedAtMs;
  const timerIds = {};
  let stop = null;
  let freeBytes = Infinity;

  const clearTimers = () => Object.values(timerIds).forEach((timerId) => clearTimeout(timerId));

  function markStopped(requestedReason) {
    stop = { requestedReason, elapsedMs: getElapsedMs() };
    clearTimers();
    callbacks.onStop();
  }

  function stopCapture(requestedReason) {
    if (!stop) {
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
    const sizeBytes = getCaptureSize();
    if (!canFitCopy({ freeBytes, sizeBytes })) {
      stopCapture('storage');
    } else if (sizeBytes === 0 && getElapsedMs() >= FIRST_DATA_TIMEOUT_MS) {
      stopCapture('interrupted');
    }
  }

  function finishCapture(fileUri) {
    if (!stop) {
      markStopped(null);
    }
    clearTimers();
    return fileUri;
  }

  const fileUriPromise = camera
    .recordAsync(durationSec === null ? {} : { maxDuration: durationSec })
    // The result is undefined after an unmount, and its uri is '' before the first key frame.
    .then((result) => result?.uri || null)
    .catch(() => null)
    .then(finishCapture);

  const stopReasonPromise = fileUriPromise.then(async (fileUri) => {
    await updateFreeBytes();
    return resolveStopReason({ ...stop, hasFileUri: fileUri !== null, targetMs, freeBytes });
  });

  scheduleTick();
  timerIds.poll = setTimeout(pollStorage, STORAGE_POLL_INTERVAL_MS);
  if (targetMs !== null) {
    timerIds.fallback = setTimeout(
      () => stopCapture('duration'),
      targetMs + FALLBACK_STOP_DELAY_MS,
    );
  }

  return { stopCapture, fileUriPromise, stopReasonPromise };
}
