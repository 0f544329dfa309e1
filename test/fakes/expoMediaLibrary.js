import { callNative, performWrite, showSystemDialog, waitForNativeTimeout } from './appProcess';
import { device, getFreeBytes, hasStorageAccess } from './device';
import { insertMediaRow, removeMediaRow } from './mediaRows';
import { getPermission, requestPermission } from './permissions';
import { EXTERNAL_DIRECTORY, getBaseName, getParentUri, readFile, writeFile } from './storage';

// Imitates expo-media-library with patches/expo-media-library applied.

const COPY_DURATION_MS = 400;
const DELETE_REQUEST_MAX_COUNT = 2000;

export const AssetField = { MEDIA_TYPE: 'mediaType' };
export const MediaType = { VIDEO: 'video' };

const getBucketId = (fileUri) => `bucket of ${getParentUri(fileUri)}`;
const findRow = (id) => device.mediaRows.find((row) => row.id === id);
const getDurationMs = (row) =>
  row.hasNoDuration ? null : (device.files.get(row.fileUri)?.durationMs ?? null);

function callMediaStore(name, runCall) {
  return callNative(name, () => {
    if (!hasStorageAccess()) {
      throw new Error('Missing required system permissions');
    }
    return runCall();
  });
}

function createUniqueUri(directoryUri, fileName) {
  let uri = `${directoryUri}/${fileName}`;
  for (let index = 1; device.files.has(uri); index += 1) {
    const suffix = device.apiLevel <= 28 ? `_${index + 1}` : ` (${index})`;
    uri = `${directoryUri}/${fileName.replace('.mp4', `${suffix}.mp4`)}`;
  }
  return uri;
}

/** Up to API 28 the partial copy has the final name and survives a failure; later it is hidden. */
async function copyIntoDirectory(sourceUri, directoryUri) {
  const source = readFile(sourceUri);
  if (!source) {
    throw new Error(`Source does not exist: uri=${sourceUri}`);
  }
  const targetUri = createUniqueUri(directoryUri, getBaseName(sourceUri));
  const freeBytes = getFreeBytes();
  if (device.apiLevel <= 28) {
    const sizeBytes = Math.min(freeBytes, Math.floor(source.sizeBytes / 2));
    performWrite(() => writeFile(targetUri, { captureId: source.captureId, sizeBytes }));
  }
  await waitForNativeTimeout(COPY_DURATION_MS);
  if (source.sizeBytes > freeBytes) {
    throw new Error(`ENOSPC: sizeBytes=${source.sizeBytes} exceeds freeBytes=${freeBytes}`);
  }
  const sizeBytes = source.sizeBytes - Number(device.failingCalls.has('complete copy'));
  const writeSteps = [
    () => writeFile(targetUri, { ...source, sizeBytes }),
    () => insertMediaRow(targetUri),
  ];
  if (device.apiLevel <= 28) {
    writeSteps.forEach(performWrite);
  } else {
    performWrite(() => writeSteps.forEach((writeStep) => writeStep()));
  }
  return targetUri;
}

async function confirmDeleteRequest(rows) {
  if (
    device.isDeleteDialogOpen ||
    rows.length > DELETE_REQUEST_MAX_COUNT ||
    rows.includes(undefined)
  ) {
    throw new Error(`Invalid or overlapping delete request: rowCount=${rows.length}`);
  }
  device.isDeleteDialogOpen = true;
  await showSystemDialog();
  device.isDeleteDialogOpen = false;
  if (device.isDeletionRefused) {
    throw Object.assign(new Error('User refused the request'), { code: 'ERR_PERMISSIONS' });
  }
}

export class Asset {
  constructor(id) {
    this.id = id;
  }

  getUri() {
    return callMediaStore('Asset.getUri', () => findRow(this.id).fileUri);
  }

  getDuration() {
    return callMediaStore('Asset.getDuration', () => getDurationMs(findRow(this.id)));
  }

  static delete(assets) {
    return callNative('Asset.delete', async () => {
      const rows = assets.map(({ id }) => findRow(id));
      if (device.apiLevel >= 30) {
        await confirmDeleteRequest(rows);
      }
      const deletableRows = rows.filter((row) => row && !row.isUndeletable && hasStorageAccess());
      performWrite(() => deletableRows.forEach(removeMediaRow));
    });
  }
}

export class Album {
  constructor(id) {
    if (typeof id !== 'string') {
      throw new Error(`Album id must be a string: id=${id}`);
    }
    this.id = id;
  }

  static create(title, [sourceUri]) {
    return callMediaStore('Album.create', async () => {
      const uri = await copyIntoDirectory(sourceUri, `${EXTERNAL_DIRECTORY}/Movies/${title}`);
      return new Album(getBucketId(uri));
    });
  }

  static get(title) {
    return callMediaStore('Album.get', () => {
      const row = device.mediaRows.find(
        ({ fileUri }) => getBaseName(getParentUri(fileUri)) === title,
      );
      return row ? new Album(getBucketId(row.fileUri)) : null;
    });
  }

  static getAll() {
    return callMediaStore('Album.getAll', () => {
      const bucketIds = new Set(device.mediaRows.map(({ fileUri }) => getBucketId(fileUri)));
      return [...bucketIds].map((id) => new Album(id));
    });
  }
}

export class Query {
  rows = device.mediaRows;

  album({ id }) {
    this.rows = this.rows.filter(({ fileUri }) => getBucketId(fileUri) === id);
    return this;
  }

  eq(field, value) {
    this.rows = this.rows.filter((row) => ({ mediaType: 'video', ...row })[field] === value);
    return this;
  }

  limit(rowCount) {
    this.rows = this.rows.slice(0, rowCount);
    return this;
  }

  exe() {
    return callMediaStore('Query.exe', () => this.rows.map(({ id }) => new Asset(id)));
  }

  exeForMetadata() {
    return callMediaStore('Query.exeForMetadata', () =>
      this.rows.map((row) => ({
        id: row.id,
        filename: getBaseName(row.fileUri),
        creationTime: row.creationTime,
        modificationTime: null,
        duration: device.apiLevel <= 28 ? null : getDurationMs(row),
        width: row.width,
        height: row.height,
      })),
    );
  }
}

function assertStoragePermissionApplies(writeOnly) {
  if (device.apiLevel > 28 || writeOnly) {
    throw new Error(`Invalid permission call: apiLevel=${device.apiLevel}, writeOnly=${writeOnly}`);
  }
}

export async function getPermissionsAsync(writeOnly) {
  assertStoragePermissionApplies(writeOnly);
  return getPermission('storage');
}

export async function requestPermissionsAsync(writeOnly) {
  assertStoragePermissionApplies(writeOnly);
  return requestPermission('storage');
}
