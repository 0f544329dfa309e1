import { COUNTDOWN_RANGE_SEC, DURATION_RANGE_SEC } from '../constants/limits';
import { CAMERA_FACINGS, QUALITIES } from '../constants/video';

const isIntegerInRange = (value, { min, max }) =>
  Number.isInteger(value) && value >= min && value <= max;
const isBoolean = (value) => typeof value === 'boolean';

const FIELDS = {
  countdownSec: {
    defaultValue: 5,
    isValid: (value) => isIntegerInRange(value, COUNTDOWN_RANGE_SEC),
  },
  durationSec: {
    defaultValue: null,
    isValid: (value) => isIntegerInRange(value, DURATION_RANGE_SEC),
  },
  cameraFacing: { defaultValue: 'back', isValid: (value) => CAMERA_FACINGS.includes(value) },
  quality: { defaultValue: 'HD', isValid: (value) => QUALITIES.includes(value) },
  flashOn: { defaultValue: false, isValid: isBoolean },
  soundCuesEnabled: { defaultValue: true, isValid: isBoolean },
};

/** Returns complete settings: each missing or invalid field of `storedValue` takes its default. */
export function parseSettings(storedValue) {
  return Object.fromEntries(
    Object.entries(FIELDS).map(([name, { defaultValue, isValid }]) => [
      name,
      isValid(storedValue?.[name]) ? storedValue[name] : defaultValue,
    ]),
  );
}

/** Adds `deltaSec` to `durationSec`. Off (null) is the value below the minimum. */
export function stepDuration(durationSec, deltaSec) {
  const { min, max } = DURATION_RANGE_SEC;
  const steppedSec = (durationSec ?? 0) + deltaSec;
  if (steppedSec < min) {
    return deltaSec > 0 ? min : null;
  }
  return Math.min(steppedSec, max);
}

export function stepCountdown(countdownSec, deltaSec) {
  const { min, max } = COUNTDOWN_RANGE_SEC;
  return Math.min(Math.max(countdownSec + deltaSec, min), max);
}
