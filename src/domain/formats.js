import { MEBIBYTE } from '../constants/limits';

export const padNumber = (value) => String(value).padStart(2, '0');

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

/** "0:07", "30:00" or "1:02:03". */
export function formatClock(totalSec) {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padNumber(Math.floor(totalSec) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Rounds to the nearest second, because a 10 s recording can be a few frames short. */
export const formatDuration = (durationMs) =>
  durationMs === null ? null : formatClock(Math.round(durationMs / 1000));

/** "1 video" or "3 videos". */
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "30 seconds" or "1 minute 5 seconds". */
export function formatDurationInWords(totalSec) {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  return joinParts(
    [minutes && formatCount(minutes, 'minute'), seconds && formatCount(seconds, 'second')],
    ' ',
  );
}

/** "45 s", "16 min" or "2 h 10 min", rounded down. */
export function formatApproximateDuration(totalSec) {
  if (totalSec < 60) {
    return `${totalSec} s`;
  }
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  return joinParts([hours && `${hours} h`, minutes && `${minutes} min`], ' ');
}

export function formatFileSize(sizeBytes) {
  if (!sizeBytes) {
    return null;
  }
  const sizeMebibytes = sizeBytes / MEBIBYTE;
  return sizeMebibytes < 1000
    ? `${Math.max(1, Math.round(sizeMebibytes))} MB`
    : `${(sizeMebibytes / 1024).toFixed(1)} GB`;
}

/** Joins the known values of `details`: "0:30 · HD · 23 MB". */
export const formatDetails = (details) => joinParts(details, ' · ');

export const formatFacing = (cameraFacing) => (cameraFacing === 'front' ? 'Front' : 'Rear');

export const formatCountdownSetting = (countdownSec) => `${countdownSec} s`;

export const formatDurationSetting = (durationSec) =>
  durationSec === null ? 'Off' : formatClock(durationSec);
