import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getFileStem, getUriFileName } from '../domain/fileNames';
import { isPermissionSatisfied } from '../domain/permissions';
import { canFitCopy } from '../domain/storage';
import { copyPendingFile, namePendingFile } from './savePendingFile';

/**
 * The pending directory. The camera writes into it, and a file leaves it only when its copy in the
 * media store is confirmed or the user deletes it. `failureCause` says why the last failed save
 * failed: 'permission', 'storage' or 'unknown'.
 */
export function createPendingRepository(dependencies) {
  const { fileSystem, permissions, recordingRepository } = dependencies;
  const store = createStore(() => ({ unsavedFiles: [], failureCause: null, isBusy: false }));
  const enqueueTask = pLimit(1);
  /** The files known to be finished, each with the `startedAtMs` and `details` of its capture. */
  const captureInfoByFileName = new Map();
  let activeCaptureCount = 0;

  // The camera reveals its file name only when it finishes, so any unknown file may be in progress.
  const isKnownFile = ({ fileName }) =>
    captureInfoByFileName.has(fileName) || getFileStem(fileName) !== null;

  /** Newest first. */
  const listFinishedFiles = () =>
    fileSystem
      .listFiles('pending')
      .filter((file) => activeCaptureCount === 0 || isKnownFile(file))
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);

  function runExclusively(task) {
    return enqueueTask(async () => {
      store.setState({ isBusy: true });
      try {
        return await task();
      } finally {
        const unsavedFiles = listFinishedFiles().filter(({ sizeBytes }) => sizeBytes > 0);
        store.setState({ unsavedFiles, isBusy: false });
      }
    });
  }

  async function diagnoseFailure({ sizeBytes }) {
    if (!isPermissionSatisfied(await permissions.getStatus('storage'))) {
      return 'permission';
    }
    const freeBytes = await fileSystem.getFreeBytes();
    return canFitCopy({ freeBytes, sizeBytes }) ? 'unknown' : 'storage';
  }

  /** Resolves to the saved recording, or to null if `file` stays pending. */
  async function saveFile(file, newCaptureInfo) {
    const captureInfo = newCaptureInfo ??
      captureInfoByFileName.get(file.fileName) ?? { startedAtMs: file.modifiedAtMs };
    captureInfoByFileName.set(file.fileName, captureInfo);
    try {
      const namedFile = await namePendingFile(dependencies, file, captureInfo.startedAtMs);
      captureInfoByFileName.set(namedFile.fileName, captureInfo);
      const copy = await copyPendingFile(dependencies, namedFile);
      const details = { ...captureInfo.details, sizeBytes: file.sizeBytes };
      const recording = await recordingRepository.addDetails(copy, details);
      await fileSystem.deleteFile(namedFile.uri);
      return recording;
    } catch {
      store.setState({ failureCause: await diagnoseFailure(file).catch(() => 'unknown') });
      return null;
    }
  }

  /** Without `fileUri` the camera failed, but it may have left a file that nothing else owns. */
  function findCaptureFile(fileUri) {
    const isCaptureFile = (file) =>
      fileUri ? file.fileName === getUriFileName(fileUri) : !isKnownFile(file);
    const files = fileUri ? fileSystem.listFiles('pending') : listFinishedFiles();
    return files.find((file) => isCaptureFile(file) && file.sizeBytes > 0);
  }

  return {
    store,

    /**
     * Call this when a capture starts. `fileUriPromise` resolves when the camera has finished, to
     * null if it gave no file. The result's `status` is 'saved', 'failed' or 'empty'. The chain has
     * no timer, so it also completes in the background.
     */
    async saveCapture(fileUriPromise, captureInfo) {
      activeCaptureCount += 1;
      const fileUri = await fileUriPromise;
      return runExclusively(async () => {
        // Decremented inside the task, so that an earlier queued recovery cannot take this file.
        activeCaptureCount -= 1;
        const file = findCaptureFile(fileUri);
        if (!file) {
          return { status: 'empty' };
        }
        const recording = await saveFile(file, captureInfo);
        return recording ? { status: 'saved', recording } : { status: 'failed' };
      });
    },

    /** Returns how many bytes the capture in progress has written. */
    getCaptureSize: () =>
      fileSystem
        .listFiles('pending')
        .filter((file) => !isKnownFile(file))
        .reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0),

    /** Saves every finished, non-empty file and resolves to the recordings that were saved. */
    recoverPendingRecordings: () =>
      runExclusively(async () => {
        const recordings = [];
        for (const file of listFinishedFiles()) {
          if (file.sizeBytes > 0) {
            recordings.push(await saveFile(file));
          } else {
            await fileSystem.deleteFile(file.uri).catch(() => {});
          }
        }
        return recordings.filter(Boolean);
      }),

    deleteUnsavedFile: (file) => runExclusively(() => fileSystem.deleteFile(file.uri)),
  };
}
