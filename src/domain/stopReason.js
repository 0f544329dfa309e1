import { STORAGE_RESERVE_BYTES } from '../constants/limits';

const DURATION_TOLERANCE_MS = 500;
const FIRST_FRAME_MAX_DELAY_MS = 3000;

/**
 * Returns why a capture ended: 'manual', 'duration', 'background', 'storage', 'interrupted' or
 * 'tooShort'. The camera reports no reason, so it is inferred unless the app requested the stop.
 */
export function resolveStopReason({ requestedReason, hasFileUri, elapsedMs, targetMs, freeBytes }) {
  if (!hasFileUri) {
    const isUserStop = requestedReason === 'manual' || requestedReason === 'background';
    return isUserStop && elapsedMs < FIRST_FRAME_MAX_DELAY_MS ? 'tooShort' : 'interrupted';
  }
  if (requestedReason) {
    return requestedReason;
  }
  if (targetMs !== null && elapsedMs >= targetMs - DURATION_TOLERANCE_MS) {
    return 'duration';
  }
  return freeBytes < STORAGE_RESERVE_BYTES ? 'storage' : 'interrupted';
}

export const isPlannedStop = (stopReason) => stopReason === 'manual' || stopReason === 'duration';
