import pLimit from 'p-limit';
import { getUriFileName } from '../domain/fileNames';

const EXTRACTION_CONCURRENCY = 2;

/** The time is part of the name because the media store can reuse a row number. */
const getThumbnailFileName = ({ id, createdAt }) =>
  `${getUriFileName(id)}_${Date.parse(createdAt) || 0}.jpg`;

/** One JPEG per recording, made on demand and deleted when the recording leaves the listing. */
export function createThumbnailRepository({ fileSystem, extractFrame, recordingRepository }) {
  const enqueueExtraction = pLimit(EXTRACTION_CONCURRENCY);
  /** Running and failed extractions. A failure is not retried until the next launch. */
  const extractionsByName = new Map();

  const getThumbnailUri = (recording) =>
    fileSystem.getFileUri('thumbnails', getThumbnailFileName(recording));

  function findThumbnail(recording) {
    const uri = getThumbnailUri(recording);
    return fileSystem.getFileSize(uri) ? uri : null;
  }

  function deleteThumbnail(recording) {
    // A leftover file is in the cache directory, which Android trims by itself.
    fileSystem.deleteFile(getThumbnailUri(recording)).catch(() => {});
  }

  async function extractThumbnail(recording) {
    const name = getThumbnailFileName(recording);
    const durationMs = await recordingRepository.loadDurationMs(recording);
    const frameUri = await extractFrame(recording.uri, Math.floor((durationMs ?? 0) / 2));
    const uri = await fileSystem.moveFile(frameUri, 'thumbnails', name);
    extractionsByName.delete(name);
    if (!recordingRepository.store.getState().recordings.some(({ id }) => id === recording.id)) {
      deleteThumbnail(recording);
    }
    return uri;
  }

  function extractThumbnailOnce(recording) {
    const name = getThumbnailFileName(recording);
    if (!extractionsByName.has(name)) {
      extractionsByName.set(
        name,
        extractThumbnail(recording).catch(() => null),
      );
    }
    return extractionsByName.get(name);
  }

  recordingRepository.store.subscribe((state, previousState) => {
    if (state.recordings !== previousState.recordings) {
      const listedIds = new Set(state.recordings.map(({ id }) => id));
      previousState.recordings.filter(({ id }) => !listedIds.has(id)).forEach(deleteThumbnail);
    }
  });

  return {
    /** Returns the uri of the existing thumbnail, or null. */
    findThumbnail,

    /** Resolves to the uri, or to null if extraction fails or `signal` aborts before its turn. */
    loadThumbnail: (recording, signal) =>
      enqueueExtraction(() =>
        signal.aborted ? null : (findThumbnail(recording) ?? extractThumbnailOnce(recording)),
      ),
  };
}
