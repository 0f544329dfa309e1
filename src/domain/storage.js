import { LOW_STORAGE_BYTES, STORAGE_RESERVE_BYTES } from '../constants/limits';
import { QUALITY_PROFILES } from '../constants/video';

/** An upper estimate of the AAC track, which comes on top of the video bitrate. */
const AUDIO_BITS_PER_SECOND = 192_000;

export const getBytesPerSecond = (quality) =>
  (QUALITY_PROFILES[quality].bitsPerSecond + AUDIO_BITS_PER_SECOND) / 8;

/** Saving copies the file, so a recording can use half of the space above the reserve. */
export function estimateRecordableSeconds(freeBytes, quality) {
  const usableBytes = Math.max(0, freeBytes - STORAGE_RESERVE_BYTES) / 2;
  return Math.floor(usableBytes / getBytesPerSecond(quality));
}

export function canFitCopy({ freeBytes, sizeBytes }) {
  return freeBytes - sizeBytes > STORAGE_RESERVE_BYTES;
}

/** Returns the warning to show before the countdown, or null if there is enough space. */
export function getStorageWarning({ freeBytes, quality, durationSec }) {
  const recordableSec = estimateRecordableSeconds(freeBytes, quality);
  if (freeBytes < STORAGE_RESERVE_BYTES) {
    return { type: 'blocked', recordableSec };
  }
  if (durationSec !== null && durationSec > recordableSec) {
    return { type: 'durationTooLong', recordableSec };
  }
  return freeBytes < LOW_STORAGE_BYTES ? { type: 'low', recordableSec } : null;
}
