import { createFileName, getFileStem, isCopyFileName } from '../domain/fileNames';

/** Gives `file` its final name, which the media store takes from the source of the copy. */
export async function namePendingFile({ fileSystem, recordingRepository }, file, startedAtMs) {
  if (getFileStem(file.fileName)) {
    return file;
  }
  const videos = await recordingRepository.listVideos();
  const existingFiles = [...videos, ...fileSystem.listFiles('pending')];
  const fileName = createFileName(
    startedAtMs,
    existingFiles.map((existingFile) => existingFile.fileName),
  );
  return { ...file, fileName, uri: await fileSystem.moveFile(file.uri, 'pending', fileName) };
}

/**
 * Ensures that the media store holds exactly one complete copy of the named `file`, and resolves
 * to it. Idempotent, so a save that was interrupted at any step can be run again.
 */
export async function copyPendingFile(dependencies, file) {
  const { fileSystem, mediaStore, recordingRepository, deletionRepository } = dependencies;
  const isCopy = ({ fileName }) => isCopyFileName(fileName, file.fileName);
  const isComplete = ({ uri }) => fileSystem.getFileSize(uri) === file.sizeBytes;

  // Closing a system dialog counts as a return to the foreground, which would retry without end.
  const tryDeleteCopies = async (ids) =>
    !mediaStore.hasDeleteDialog && (await deletionRepository.deleteRecordings(ids)) === ids.length;

  let copies = (await recordingRepository.listVideos()).filter(isCopy);
  if (!copies.some(isComplete)) {
    const incompleteIds = copies.map(({ id }) => id);
    if (incompleteIds.length > 0 && !(await tryDeleteCopies(incompleteIds))) {
      throw new Error(`Cannot replace incompleteIds=${incompleteIds} of fileName=${file.fileName}`);
    }
    copies = (await recordingRepository.importFile(file.uri)).filter(isCopy);
  }

  const completeCopy = copies.find(isComplete);
  if (!completeCopy) {
    throw new Error(
      `Cannot confirm fileName=${file.fileName}: no listed copy has sizeBytes=${file.sizeBytes}`,
    );
  }
  return completeCopy;
}
