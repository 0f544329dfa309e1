import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getFileStem, getUriFileName } from '../domain/fileNames';
import { isPermissionSatisfied } from '../domain/permissions';
import { canFitCopy } from '../domain/storage';
import { copyPendingFile, namePendingFile } from './pendingFileSteps';

/**
 * The pending directory. The camera writes into it, and a file leaves it only when its copy in the
 * media store is confirmed or the user deletes it. `failureCause` is 'permission', 'storage' or
 * 'unknown' after a failed save, and null again once no file is left unsaved.
 */
export function createPendingRepository(dependencies) {
  const { fileSystem, permissions, recordingRepository } = dependencies;
  const store = createStore(() => ({ unsavedFiles: [], failureCause: null, isBusy: false }));
  const enqueueTask = pLimit(1);
  /** The `startedAtMs`, `stopReason` and `details` of each file that a save has been tried for. */
  const captureInfoByFileName = new Map();
  let activeCaptureCount = 0;

  // A file is known to be finished once a save has been tried or has renamed it. Any other may be
  // in progress, because the camera reveals its file name only when it finishes.
  const isKnownFile = ({ fileName }) =>
    captureInfoByFileName.has(fileName) || getFileStem(fileName) !== null;

  /** Newest first. */
  const listFinishedFiles = () =>
    fileSystem
      .listFiles('pending')
      .filter((file) => activeCaptureCount === 0 || isKnownFile(file))
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);

  function publishUnsavedFiles() {
    const unsavedFiles = listFinishedFiles().filter(({ sizeBytes }) => sizeBytes > 0);
    store.setState(({ failureCause }) => ({
      unsavedFiles,
      failureCause: unsavedFiles.length > 0 ? failureCause : null,
    }));
  }

  /** Resolves to the result of `task`, or to `failureResult` if the directory cannot be used. */
  function runExclusively(task, failureResult) {
    return enqueueTask(async () => {
      store.setState({ isBusy: true });
      try {
        const result = await task();
        publishUnsavedFiles();
        return result;
      } catch {
        store.setState({ failureCause: 'unknown' });
        return failureResult;
      } finally {
        store.setState({ isBusy: false });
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

  async function saveFile(file) {
    const captureInfo = captureInfoByFileName.get(file.fileName) ?? {
      startedAtMs: file.modifiedAtMs,
    };
    captureInfoByFileName.set(file.fileName, captureInfo);
    try {
      const namedFile = await namePendingFile(dependencies, file, captureInfo.startedAtMs);
      captureInfoByFileName.set(namedFile.fileName, captureInfo);
      const copy = await copyPendingFile(dependencies, namedFile);
      const details = { ...captureInfo.details, sizeBytes: file.sizeBytes };
      const recording = await recordingRepository.addDetails(copy.id, details);
      await fileSystem.deleteFile(namedFile.uri);
      return { status: 'saved', recording, stopReason: captureInfo.stopReason };
    } catch {
      store.setState({ failureCause: await diagnoseFailure(file).catch(() => 'unknown') });
      return { status: 'failed' };
    }
  }

  /** Without `fileUri` the camera failed, but it may have left a file that nothing else owns. */
  function findCaptureFile(fileUri) {
    const files = fileUri
      ? fileSystem
          .listFiles('pending')
          .filter(({ fileName }) => fileName === getUriFileName(fileUri))
      : listFinishedFiles().filter((file) => !isKnownFile(file));
    return files.find(({ sizeBytes }) => sizeBytes > 0);
  }

  async function saveFinishedFiles() {
    const results = [];
    for (const file of listFinishedFiles()) {
      if (file.sizeBytes > 0) {
        results.push(await saveFile(file));
      } else {
        await fileSystem.deleteFile(file.uri).catch(() => {});
      }
    }
    return results.filter(({ status }) => status === 'saved');
  }

  return {
    store,

    /**
     * Call this when a capture starts. `outcomePromise` resolves to `{ fileUri, stopReason }` when
     * the camera has finished. The result's `status` is 'saved', 'failed' or 'empty'. The chain has
     * no timer, so it also completes in the background.
     */
    async saveCapture(outcomePromise, captureInfo) {
      activeCaptureCount += 1;
      const { fileUri, stopReason } = await outcomePromise;
      return runExclusively(
        () => {
          // Decremented inside the task, so that an earlier queued recovery cannot take this file.
          activeCaptureCount -= 1;
          const file = findCaptureFile(fileUri);
          if (!file) {
            return { status: 'empty' };
          }
          captureInfoByFileName.set(file.fileName, { ...captureInfo, stopReason });
          return saveFile(file);
        },
        { status: 'failed' },
      );
    },

    /** Returns how much the capture in progress has written. */
    getCaptureSizeBytes: () =>
      fileSystem
        .listFiles('pending')
        .filter((file) => !isKnownFile(file))
        .reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0),

    /** Saves every finished, non-empty file and resolves to the results with status 'saved'. */
    recoverPendingRecordings: () => runExclusively(saveFinishedFiles, []),

    /** Resolves to whether `file` was deleted. */
    deleteUnsavedFile: (file) =>
      runExclusively(() => fileSystem.deleteFile(file.uri).then(() => true), false),
  };
}
