import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';

const DIRECTORY_PATHS = {
  // The patched expo-camera records into this directory.
  pending: [Paths.document, 'Camera'],
  thumbnails: [Paths.cache, 'thumbnails'],
  shared: [Paths.cache, 'shared'],
};

const getDirectory = (directoryName) => new Directory(...DIRECTORY_PATHS[directoryName]);

function prepareTargetFile(directoryName, fileName) {
  const directory = getDirectory(directoryName);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** `directoryName` is a key of DIRECTORY_PATHS. The synchronous methods block the JS thread. */
export const fileSystem = {
  // Paths.availableDiskSpace also counts blocks that are reserved for the system.
  getFreeBytes: () => getFreeDiskStorageAsync(),

  getFileUri: (directoryName, fileName) => new File(getDirectory(directoryName), fileName).uri,

  /** Returns null if the file:// or content:// `uri` is missing or unreadable. */
  getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    return (directory.exists ? directory.list() : []).map((file) => ({
      uri: file.uri,
      fileName: file.name,
      sizeBytes: file.size,
      modifiedAtMs: file.lastModified,
    }));
  },

  /** Resolves to the new uri. Rejects if the target exists. */
  async moveFile(uri, directoryName, fileName) {
    const targetFile = prepareTargetFile(directoryName, fileName);
    await new File(uri).move(targetFile);
    return targetFile.uri;
  },

  /** Resolves to the uri of the copy. Replaces an existing target. */
  async copyFile(uri, directoryName, fileName) {
    const targetFile = prepareTargetFile(directoryName, fileName);
    await new File(uri).copy(targetFile, { overwrite: true });
    return targetFile.uri;
  },

  // File.delete is synchronous, which is too slow for the thumbnails of a bulk deletion.
  deleteFile: (uri) => deleteAsync(uri, { idempotent: true }),
};
