/**
 * Files are blobs in memory. A browser can display only object URLs, so a file's uri is an object
 * URL once it has content, and its path until then. writeFile and readFile serve the other fakes.
 */
export function createFakeFileSystem(scenario) {
  const filesByUri = new Map();
  const urisByPath = new Map();
  const getPath = (directoryName, fileName) => `file:///${directoryName}/${fileName}`;
  const readFile = (uri) => filesByUri.get(uri).blob;

  function deleteFile(uri) {
    const file = filesByUri.get(uri);
    filesByUri.delete(uri);
    urisByPath.delete(file && getPath(file.directoryName, file.fileName));
  }

  function getFileUri(directoryName, fileName) {
    const path = getPath(directoryName, fileName);
    return urisByPath.get(path) ?? path;
  }

  function writeFile(directoryName, fileName, blob, displayUri = URL.createObjectURL(blob)) {
    deleteFile(getFileUri(directoryName, fileName));
    // The fragment makes the uri end in the file name, as it does on a phone.
    const uri = `${displayUri}#/${fileName}`;
    urisByPath.set(getPath(directoryName, fileName), uri);
    filesByUri.set(uri, {
      uri,
      directoryName,
      fileName,
      blob,
      sizeBytes: blob.size,
      modifiedAtMs: Date.now(),
    });
    return uri;
  }

  const listFiles = (directoryName) =>
    [...filesByUri.values()].filter((file) => file.directoryName === directoryName);

  return {
    readFile,
    writeFile,
    getFileUri,
    listFiles,
    getFileSize: (uri) => filesByUri.get(uri)?.sizeBytes ?? null,
    getFreeBytes: async () =>
      listFiles('pending').reduce((total, { sizeBytes }) => total - sizeBytes, scenario.freeBytes),
    deleteFile: async (uri) => deleteFile(uri),
    copyFile: async (uri, directoryName, fileName) =>
      writeFile(directoryName, fileName, readFile(uri)),

    async moveFile(uri, directoryName, fileName) {
      const blob = readFile(uri);
      deleteFile(uri);
      return writeFile(directoryName, fileName, blob);
    },
  };
}
