import pLimit from 'p-limit';
import { indexById } from '../domain/recordings';

/** The most items that one system delete request accepts. */
const DELETE_BATCH_SIZE = 2000;

export function createDeletionRepository({ mediaStore, fileSystem, recordingRepository }) {
  // The library has one launcher for the system dialog, so requests must not overlap.
  const enqueueDeletion = pLimit(1);
  /** A row is tried once per launch: its deletion lists again, which would otherwise loop. */
  const staleIds = new Set();

  async function filterListedIds(ids) {
    const recordingsById = indexById(await recordingRepository.listRecordings());
    return ids.filter((id) => recordingsById.has(id));
  }

  async function requestDeletion(ids) {
    // One stale id can reject a whole batch.
    const listedIds = await filterListedIds(ids);
    for (let index = 0; index < listedIds.length; index += DELETE_BATCH_SIZE) {
      await mediaStore.deleteVideos(listedIds.slice(index, index + DELETE_BATCH_SIZE));
    }
  }

  /** Resolves to how many of `ids` are gone afterwards. Rejects if that cannot be determined. */
  function deleteRecordings(ids) {
    return enqueueDeletion(async () => {
      // Below API 30 the library swallows errors, so only the next listing gives the outcome.
      await requestDeletion(ids).catch(() => {});
      const remainingIds = await filterListedIds(ids);
      return ids.length - remainingIds.length;
    });
  }

  return {
    deleteRecordings,

    /** Drops the entries of `recordings` whose files were deleted outside the app. */
    async removeMissingRecordings(recordings) {
      const missingIds = recordings
        .filter(({ id, uri }) => !staleIds.has(id) && fileSystem.getFileSize(uri) === null)
        .map(({ id }) => id);
      if (missingIds.length === 0) {
        return;
      }
      if (mediaStore.canHaveStaleRows) {
        missingIds.forEach((id) => staleIds.add(id));
        await deleteRecordings(missingIds).catch(() => {});
      } else {
        await recordingRepository.refreshRecordings();
      }
    },
  };
}
