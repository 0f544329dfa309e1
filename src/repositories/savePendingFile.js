import { createFileName, getFileStem } from '../domain/fileNames';

/** Gives `file` its final name, which the media store takes from the source of the copy. */
export async function namePendingFile({ fileSystem, recordingRepository }, file, startedAtMs) {
  if (getFileStem(file.fileName)) {
    return file;
  }
  const recordings = await recordingRepository.listRecordings();
  const existingFiles = [...recordings, ...fileSystem.listFiles('pending')];
  const fileName = createFileName(
    startedAtMs,
    existingFiles.map((existingFile) => existingFile.fileName),
  );
  return { ...file, fileName, uri: await fileSystem.moveFile(file.uri, 'pending', fileName) };
}

/**
 * Ensures that the media store holds exactly one complete copy of the named `file`, and resolves
 * to its recording. Idempotent, so a save that was interrupted at any step can be run again.
 */
export async function copyPendingFile(
  { fileSystem, recordingRepository, deletionRepository },
  file,
) {
  const isCopy = ({ fileName }) => getFileStem(fileName) === getFileStem(file.fileName);
  const isComplete = ({ uri }) => fileSystem.getFileSize(uri) === file.sizeBytes;

  const earlierCopies = (await recordingRepository.listRecordings()).filter(isCopy);
  const earlierCompleteCopy = earlierCopies.find(isComplete);
  if (earlierCompleteCopy) {
    return earlierCompleteCopy;
  }
  if (earlierCopies.length > 0) {
    await deletionRepository.deleteRecordings(earlierCopies.map(({ id }) => id));
  }

  const newCopy = (await recordingRepository.importFile(file.uri)).filter(isCopy).find(isComplete);
  if (!newCopy) {
    throw new Error(
      `Cannot confirm fileName=${file.fileName}: no listed copy has sizeBytes=${file.sizeBytes}`,
    );
  }
  return newCopy;
}
