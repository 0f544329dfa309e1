import { padNumber } from './formats';

const STEM_PATTERN = /^VID_(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d)/;

function formatStem(timestampMs) {
  const date = new Date(timestampMs);
  const dateFields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const timeFields = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return `VID_${dateFields.map(padNumber).join('')}_${timeFields.map(padNumber).join('')}`;
}

/** Returns the `VID_yyyyMMdd_HHmmss` prefix, which a collision suffix leaves intact, or null. */
export function getFileStem(fileName) {
  return STEM_PATTERN.exec(fileName)?.[0] ?? null;
}

/** Whether `candidateName` is `fileName`, or that with a collision suffix such as "_2" or " (1)". */
export function isCopyFileName(candidateName, fileName) {
  return candidateName.replace(/^(VID_\d{8}_\d{6})(_\d+| \(\d+\))/, '$1') === fileName;
}

/**
 * Names a recording by its local start time, advanced to the first second that no name in
 * `existingFileNames` uses. A stem therefore identifies one recording, even after a clock change.
 */
export function createFileName(startedAtMs, existingFileNames) {
  const existingStems = new Set(existingFileNames.map(getFileStem));
  let timestampMs = startedAtMs;
  while (existingStems.has(formatStem(timestampMs))) {
    timestampMs += 1000;
  }
  return `${formatStem(timestampMs)}.mp4`;
}

/** Returns the local start time that `fileName` encodes, in epoch milliseconds, or null. */
export function parseFileNameTime(fileName) {
  const match = STEM_PATTERN.exec(fileName);
  if (!match) {
    return null;
  }
  const [year, month, ...dayAndTime] = match.slice(1).map(Number);
  return new Date(year, month - 1, ...dayAndTime).getTime();
}

export const getUriFileName = (uri) => uri.slice(uri.lastIndexOf('/') + 1);
