import { STORAGE_RESERVE_BYTES } from '../../src/constants/limits';
import { setNativeTimeout } from './appProcess';
import { device, getFreeBytes } from './device';
import { PENDING_DIRECTORY, writeFile } from './storage';

const FIRST_FRAME_DELAY_MS = 300;
const FINALIZE_DELAY_MS = 100;
const WRITE_INTERVAL_MS = 1000;
const AUDIO_BITS_PER_SECOND = 128_000;

/** One CameraX recording. `onSettled` runs just before `resultPromise` settles. */
export function startFakeCapture({ props, maxDuration, onSettled }) {
  const capture = { id: device.captures.length, props, startedAtMs: Date.now(), stoppedAtMs: null };
  const uri = `${PENDING_DIRECTORY}/0f8fad5b-${capture.id}.mp4`;
  const bytesPerMs = (props.videoBitrate + (props.mute ? 0 : AUDIO_BITS_PER_SECOND)) / 8000;
  const fault = device.cameraFault;
  let firstFrameAtMs = null;
  let settlers;
  const resultPromise = new Promise((resolve, reject) => {
    settlers = { resolve, reject };
  });
  device.captures.push(capture);
  device.directories.add(PENDING_DIRECTORY);

  function writeCaptureFile(isPlayable) {
    const durationMs = Date.now() - firstFrameAtMs;
    // The id makes every size distinct, as real encodings are.
    const sizeBytes = 1000 + capture.id + Math.round(durationMs * bytesPerMs);
    writeFile(uri, {
      captureId: capture.id,
      sizeBytes,
      isPlayable,
      durationMs: isPlayable ? durationMs : null,
    });
    return sizeBytes;
  }

  /** `getOutcome(hasData)` returns the result, or the Error to reject with. */
  function finalize(getOutcome, isPlayable = true) {
    if (capture.isFinalized) {
      return;
    }
    capture.isFinalized = true;
    capture.stoppedAtMs ??= Date.now();
    const hasData = firstFrameAtMs !== null;
    capture.finishedBytes = hasData ? writeCaptureFile(isPlayable) : 0;
    setNativeTimeout(() => {
      const outcome = getOutcome(hasData);
      onSettled();
      (outcome instanceof Error ? settlers.reject : settlers.resolve)(outcome);
    }, FINALIZE_DELAY_MS);
  }

  const interrupt = () => finalize((hasData) => ({ uri: hasData ? uri : '' }));

  function writeNextChunk() {
    if (capture.isFinalized) {
      return;
    }
    if (getFreeBytes() < STORAGE_RESERVE_BYTES) {
      interrupt();
      return;
    }
    firstFrameAtMs ??= Date.now();
    writeCaptureFile(false);
    setNativeTimeout(writeNextChunk, WRITE_INTERVAL_MS);
  }

  if (fault !== 'noFrames' && fault !== 'busy' && fault !== 'bindError') {
    setNativeTimeout(writeNextChunk, FIRST_FRAME_DELAY_MS);
    if (maxDuration && fault !== 'ignoresMaxDuration') {
      setNativeTimeout(interrupt, FIRST_FRAME_DELAY_MS + maxDuration * 1000);
    }
  }

  return {
    resultPromise,
    interrupt,
    failEncoder: () => finalize(() => new Error('Video recording failed: encoder error'), false),
    abort: () => Object.assign(capture, { stoppedAtMs: capture.stoppedAtMs ?? Date.now() }),
    stop() {
      capture.stoppedAtMs ??= Date.now();
      if (fault !== 'ignoresStop') {
        finalize((hasData) => (hasData ? { uri } : new Error('Video recording failed: no data')));
      }
    },
  };
}
