import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { mergeListing, parseRecordingCache } from '../domain/recordings';

const CACHE_KEY = 'recordingCache';
const ALBUM_ID_KEY = 'albumId';
/** About 1 MB. AsyncStorage cannot read back a value over 2 MB. */
const CACHE_MAX_COUNT = 3000;

/**
 * The contents of Movies/SoloTake: the cached recordings, reconciled with the media store.
 * `listingStatus` is 'loading' during the first listing and a retry, else 'ready' or 'error'.
 */
export function createRecordingRepository({ mediaStore, fileSystem, jsonStorage }) {
  const store = createStore(() => ({ recordings: [], listingStatus: 'loading', listingCount: 0 }));
  // Listings run in order, so an older result never replaces a newer one.
  const enqueueListing = pLimit(1);
  /**
   * Listed videos whose files could not be opened. Their rows are hidden, not deleted: the check
   * cannot tell a missing file from an unreadable one, and deleting a row deletes its file.
   */
  const missingIds = new Set();
  let albumId = null;
  let persistedRecordings = null;

  const getRecordings = () => store.getState().recordings;
  const isFileMissing = ({ uri }) => fileSystem.getFileSize(uri) === null;

  function persistCache() {
    if (getRecordings() !== persistedRecordings) {
      persistedRecordings = getRecordings();
      jsonStorage.writeValue(CACHE_KEY, persistedRecordings.slice(0, CACHE_MAX_COUNT));
    }
  }

  function setAlbumId(newAlbumId) {
    if (newAlbumId !== albumId) {
      albumId = newAlbumId;
      jsonStorage.writeValue(ALBUM_ID_KEY, albumId);
    }
  }

  async function loadCache() {
    const storedAlbumId = await jsonStorage.readValue(ALBUM_ID_KEY);
    albumId = typeof storedAlbumId === 'string' ? storedAlbumId : null;
    persistedRecordings = parseRecordingCache(await jsonStorage.readValue(CACHE_KEY));
    store.setState({ recordings: persistedRecordings });
  }

  async function queryAlbum() {
    const listedAlbumId = albumId ?? (await mediaStore.findAlbumId());
    if (listedAlbumId === null) {
      return [];
    }
    setAlbumId(listedAlbumId);
    return mediaStore.listVideos(listedAlbumId);
  }

  async function reconcileRecordings() {
    if (persistedRecordings === null) {
      await loadCache();
    }
    const videos = await queryAlbum().catch((error) => {
      store.setState({ listingStatus: 'error' });
      throw error;
    });
    const presentVideos = videos.filter(
      (video) => !(missingIds.has(video.id) && isFileMissing(video)),
    );
    store.setState(({ recordings, listingCount }) => ({
      recordings: mergeListing(recordings, presentVideos),
      listingStatus: 'ready',
      listingCount: listingCount + 1,
    }));
    persistCache();
    return videos;
  }

  /** Updates the store and resolves to every row. Rejects, leaving the cache intact, on failure. */
  const listVideos = () => enqueueListing(reconcileRecordings);

  /** Like listVideos, but reports a failure only through `listingStatus`. */
  const refreshRecordings = () => listVideos().catch(() => null);

  function updateRecording(id, changes) {
    store.setState({
      recordings: getRecordings().map((recording) =>
        recording.id === id ? { ...recording, ...changes } : recording,
      ),
    });
  }

  /** Resolves to null if the media store has no duration for `recording` either. */
  async function loadDurationMs(recording) {
    if (recording.durationMs !== null) {
      return recording.durationMs;
    }
    const durationMs = await mediaStore.getDurationMs(recording.id).catch(() => null);
    if (durationMs !== null) {
      updateRecording(recording.id, { durationMs });
    }
    return durationMs;
  }

  return {
    store,
    listVideos,
    refreshRecordings,
    loadDurationMs,

    retryListing() {
      store.setState({ listingStatus: 'loading' });
      refreshRecordings();
    },

    /** Drops the entries of `recordings` whose files were deleted outside the app. */
    hideMissingRecordings(recordings) {
      const newIds = new Set(recordings.filter(isFileMissing).map(({ id }) => id));
      if (newIds.size > 0) {
        newIds.forEach((id) => missingIds.add(id));
        store.setState({ recordings: getRecordings().filter(({ id }) => !newIds.has(id)) });
      }
    },

    /** Copies `fileUri` into the album and resolves to the listing that follows. */
    async importFile(fileUri) {
      setAlbumId(await mediaStore.saveVideo(fileUri));
      return listVideos();
    },

    /** Caches `details` that the media store does not list, and resolves to the full recording. */
    async addDetails(id, details) {
      const recording = getRecordings().find((candidate) => candidate.id === id);
      const changes = { ...details, durationMs: await loadDurationMs(recording) };
      updateRecording(id, changes);
      persistCache();
      return { ...recording, ...changes };
    },
  };
}
