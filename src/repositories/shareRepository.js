export function createShareRepository({ fileSystem, mediaStore, shareFile }) {
  return {
    /** The share sheet needs a readable file:// uri, which API 29 does not give: there it gets a copy. */
    async shareRecording({ id, uri, fileName }) {
      const fileUri = await mediaStore.getFileUri(id);
      const isReadable = fileSystem.getFileSize(fileUri) !== null;
      await shareFile(isReadable ? fileUri : await fileSystem.copyFile(uri, 'shared', fileName));
    },

    /** Call this at launch only: the receiving app reads a copy after the share sheet has closed. */
    async deleteSharedCopies() {
      await Promise.all(
        fileSystem.listFiles('shared').map(({ uri }) => fileSystem.deleteFile(uri)),
      );
    },
  };
}
