import { isPlannedStop } from '../../../domain/stopReason';
import { startCapture } from './startCapture';
import { startCountdown } from './startCountdown';

const CUE_NAMES_BY_SECONDS_LEFT = { 3: 'tick', 2: 'tick', 1: 'finalTick' };
/** A later tick would mislead the user and could reach into the recording. */
const TICK_MAX_LATENESS_MS = 250;

/**
 * Performs the side effects of one session, from its countdown to its save, and reports each stage
 * through `dispatch`. `options` is the snapshot of the settings taken at "I'm ready".
 */
export function runRecorderSession(dependencies, options) {
  const { services, pendingRepository, camera, cameraMonitor, dispatch, onNotice } = dependencies;
  const { countdownSec, durationSec, soundCuesEnabled, quality, cameraFacing, hasAudio } = options;
  const targetMs = durationSec === null ? null : durationSec * 1000;
  let stage = 'countdown';
  let capture = null;
  let hasTimedOut = false;

  function playCue(name) {
    // After a timeout another session may be recording, which a cue must not overlap.
    if (soundCuesEnabled && !hasTimedOut) {
      services.soundCues.playCue(name).catch(() => {});
    }
  }

  function handleStopTimeout() {
    playCue('alert');
    hasTimedOut = true;
    dispatch({ type: 'failed', errorCode: 'cameraTimeout' });
  }

  function reportResult({ status, recording }, stopReason) {
    if (status === 'saved') {
      dispatch({ type: 'completed' });
      onNotice({ type: 'saved', recording, stopReason });
    } else if (status === 'failed') {
      dispatch({ type: 'failed', errorCode: 'saveFailed' });
    } else if (stopReason === 'tooShort') {
      dispatch({ type: 'completed' });
      onNotice({ type: 'tooShort' });
    } else {
      dispatch({ type: 'failed', errorCode: 'cameraFailed' });
    }
  }

  async function recordAndSave() {
    stage = 'capture';
    services.soundCues.stopCue().catch(() => {});
    capture = startCapture({
      camera,
      targetMs,
      getFreeBytes: services.fileSystem.getFreeBytes,
      getCaptureSizeBytes: pendingRepository.getCaptureSizeBytes,
      callbacks: {
        onTick: (elapsedMs) => dispatch({ type: 'recordingTicked', elapsedMs }),
        onStop: () => dispatch({ type: 'recordingStopped' }),
        onTimeout: handleStopTimeout,
      },
    });
    dispatch({ type: 'recordingStarted' });
    const savePromise = pendingRepository.saveCapture(capture.outcomePromise, {
      startedAtMs: Date.now(),
      details: { quality, cameraFacing, hasAudio },
    });

    const { stopReason } = await capture.outcomePromise;
    playCue(isPlannedStop(stopReason) ? 'end' : 'alert');
    const result = await savePromise;
    if (result.status !== 'saved' && isPlannedStop(stopReason)) {
      playCue('alert');
    }
    reportResult(result, stopReason);
  }

  function handleTick(countdownLeft, latenessMs) {
    dispatch({ type: 'countdownTicked', countdownLeft });
    const cueName = CUE_NAMES_BY_SECONDS_LEFT[countdownLeft];
    if (cueName && latenessMs <= TICK_MAX_LATENESS_MS) {
      playCue(cueName);
    }
  }

  function handleCountdownFinish() {
    if (cameraMonitor.getStatus() === 'ready') {
      recordAndSave();
    } else {
      stage = 'waitingForCamera';
      dispatch({ type: 'countdownTicked', countdownLeft: 0 });
    }
  }

  dispatch({ type: 'countdownStarted', countdownSec, targetMs });
  const cancelTimer = startCountdown({
    countdownSec,
    onTick: handleTick,
    onFinish: handleCountdownFinish,
  });

  const isBeforeCapture = () => stage === 'countdown' || stage === 'waitingForCamera';

  function cancelCountdown() {
    stage = 'cancelled';
    cancelTimer();
    dispatch({ type: 'countdownCancelled' });
  }

  return {
    /** Cancels the countdown or stops the capture. `reason` is a stop reason. */
    endSession(reason) {
      if (!isBeforeCapture()) {
        capture?.stopCapture(reason);
        return;
      }
      cancelCountdown();
      if (reason === 'background') {
        playCue('alert');
        onNotice({ type: 'countdownInterrupted' });
      }
    },

    handleCameraStatus(cameraStatus) {
      if (cameraStatus === 'ready' && stage === 'waitingForCamera') {
        recordAndSave();
      } else if (cameraStatus === 'unavailable' && isBeforeCapture()) {
        cancelCountdown();
        playCue('alert');
      }
    },
  };
}
