import { device, hasStorageAccess } from './device';

export const DOCUMENT_DIRECTORY = 'file:///data/user/0/app.solotake/files';
export const CACHE_DIRECTORY = 'file:///data/user/0/app.solotake/cache';
export const EXTERNAL_DIRECTORY = 'file:///storage/emulated/0';
export const PENDING_DIRECTORY = `${DOCUMENT_DIRECTORY}/Camera`;
export const ALBUM_DIRECTORY = `${EXTERNAL_DIRECTORY}/Movies/SoloTake`;

export const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));
export const getBaseName = (uri) => uri.slice(uri.lastIndexOf('/') + 1);

export const listFileUris = (directoryUri) =>
  [...device.files.keys()].filter((uri) => getParentUri(uri) === directoryUri);

export const listFiles = (directoryUri) =>
  listFileUris(directoryUri).map((uri) => ({ ...device.files.get(uri), name: getBaseName(uri) }));

export function writeFile(uri, file) {
  device.directories.add(getParentUri(uri));
  device.files.set(uri, { modifiedAtMs: Date.now(), ...file });
}

/** Returns the key in device.files that the app can reach through `uri`, or undefined. */
export function resolveReadableUri(uri) {
  if (uri.startsWith('content://')) {
    return hasStorageAccess() ? device.mediaRows.find(({ id }) => id === uri)?.fileUri : undefined;
  }
  const fileUri = uri.replace('file:///sdcard', EXTERNAL_DIRECTORY);
  // Scoped storage on API 29 allows no access by path.
  const canReadExternalPaths = hasStorageAccess() && device.apiLevel !== 29;
  return !fileUri.startsWith(EXTERNAL_DIRECTORY) || canReadExternalPaths ? fileUri : undefined;
}

export const readFile = (uri) => device.files.get(resolveReadableUri(uri));
