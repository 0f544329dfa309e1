import pLimit from 'p-limit';
import { indexById } from '../domain/recordings';

/** The most items that one system delete request accepts. */
const DELETE_BATCH_SIZE = 2000;

export function createDeletionRepository({ mediaStore, recordingRepository }) {
  // The library has one launcher for the system dialog, so requests must not overlap.
  const enqueueDeletion = pLimit(1);

  async function filterListedIds(ids) {
    const videosById = indexById(await recordingRepository.listVideos());
    return ids.filter((id) => videosById.has(id));
  }

  async function requestDeletion(ids) {
    // One stale id can reject a whole batch.
    const listedIds = await filterListedIds(ids);
    for (let index = 0; index < listedIds.length; index += DELETE_BATCH_SIZE) {
      await mediaStore.deleteVideos(listedIds.slice(index, index + DELETE_BATCH_SIZE));
    }
  }

  return {
    /** Resolves to how many of `ids` are gone afterwards. Rejects if that cannot be determined. */
    deleteRecordings: (ids) =>
      enqueueDeletion(async () => {
        // Below API 30 the library swallows errors, so only the next listing gives the outcome.
        await requestDeletion(ids).catch(() => {});
        const remainingIds = await filterListedIds(ids);
        return ids.length - remainingIds.length;
      }),
  };
}
