import { device } from './device';
import { ALBUM_DIRECTORY, writeFile } from './storage';

export function insertMediaRow(fileUri, columns) {
  const volumeName = device.apiLevel === 29 ? 'external_primary' : 'external';
  const id = `content://media/${volumeName}/video/media/${device.nextRowNumber++}`;
  const row = { id, fileUri, creationTime: Date.now(), width: 720, height: 1280, ...columns };
  device.mediaRows.push(row);
  return row;
}

export function removeMediaRow(row) {
  device.files.delete(row.fileUri);
  device.mediaRows = device.mediaRows.filter(({ id }) => id !== row.id);
}

/** Puts a video on the phone, as an earlier run of the app would have. */
export function addVideo(fileName, { directoryUri = ALBUM_DIRECTORY, columns, ...file } = {}) {
  const fileUri = `${directoryUri}/${fileName}`;
  writeFile(fileUri, { sizeBytes: 1_000_000, durationMs: 30_000, isPlayable: true, ...file });
  return insertMediaRow(fileUri, columns);
}

/** Up to API 29 a file manager leaves the row of the file behind. */
export function deleteWithFileManager(row) {
  if (device.apiLevel <= 29) {
    device.files.delete(row.fileUri);
  } else {
    removeMediaRow(row);
  }
}
