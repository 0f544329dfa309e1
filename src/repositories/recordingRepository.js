import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { mergeListing, parseRecordingCache } from '../domain/recordings';

const CACHE_KEY = 'recordingCache';
const ALBUM_ID_KEY = 'albumId';
/** About 1 MB. AsyncStorage cannot read back a value over 2 MB. */
const CACHE_MAX_COUNT = 3000;

/**
 * The contents of Movies/SoloTake: the cached recordings, reconciled with the media store.
 * `listingStatus` is 'loading' until the first listing ends, then 'ready' or 'error'.
 */
export function createRecordingRepository({ mediaStore, jsonStorage }) {
  const store = createStore(() => ({ recordings: [], listingStatus: 'loading', listingCount: 0 }));
  // Listings run in order, so an older result never replaces a newer one.
  const enqueueListing = pLimit(1);
  let albumId = null;
  let persistedRecordings = null;

  const getRecordings = () => store.getState().recordings;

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

  async function listVideos() {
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
    try {
      const videos = await listVideos();
      store.setState(({ recordings, listingCount }) => ({
        recordings: mergeListing(recordings, videos),
        listingStatus: 'ready',
        listingCount: listingCount + 1,
      }));
    } catch (error) {
      store.setState({ listingStatus: 'error' });
      throw error;
    }
    persistCache();
    return getRecordings();
  }

  /** Resolves to the current recordings. Rejects, leaving the cache intact, if the listing fails. */
  const listRecordings = () => enqueueListing(reconcileRecordings);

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
    listRecordings,
    loadDurationMs,

    /** Like listRecordings, but reports a failure only through `listingStatus`. */
    refreshRecordings: () => listRecordings().catch(() => null),

    /** Copies `fileUri` into the album and resolves to the listing that follows. */
    async importFile(fileUri) {
      setAlbumId(await mediaStore.saveVideo(fileUri));
      return listRecordings();
    },

    /** Caches `details` that the media store does not list, and resolves to the full recording. */
    async addDetails(recording, details) {
      const changes = { ...details, durationMs: await loadDurationMs(recording) };
      updateRecording(recording.id, changes);
      persistCache();
      return { ...recording, ...changes };
    },
  };
}
