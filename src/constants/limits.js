export const COUNTDOWN_RANGE_SEC = { min: 0, max: 60 };
export const DURATION_RANGE_SEC = { min: 5, max: 1800 };

export const MEBIBYTE = 1024 * 1024;
/** CameraX refuses to record below 50 MiB of free space. */
export const STORAGE_RESERVE_BYTES = 50 * MEBIBYTE;
export const LOW_STORAGE_BYTES = 200 * MEBIBYTE;

/** Android 9, the last version on which writing to Movies needs the storage permission. */
export const LEGACY_STORAGE_MAX_API_LEVEL = 28;
