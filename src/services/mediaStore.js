import { File } from 'expo-file-system';
import { Album, Asset, AssetField, MediaType, Query } from 'expo-media-library';
import { LEGACY_STORAGE_MAX_API_LEVEL } from '../constants/limits';
import { ALBUM_NAME, ALBUM_PATH } from '../constants/video';

const STALE_ROW_MAX_API_LEVEL = 29;
const DELETE_DIALOG_MIN_API_LEVEL = 30;
const ALBUM_FILE_PATTERN = new RegExp(`/${ALBUM_PATH}/[^/]+$`);

const queryVideos = (album) => new Query().album(album).eq(AssetField.MEDIA_TYPE, MediaType.VIDEO);

async function isRecordingAlbum(album) {
  const [asset] = await queryVideos(album).limit(1).exe();
  return asset !== undefined && ALBUM_FILE_PATTERN.test(await asset.getUri());
}

/** Resolves to null while the album holds no video. */
async function findAlbumId() {
  // Album.get matches the directory name under any parent, such as Pictures/SoloTake.
  const namedAlbum = await Album.get(ALBUM_NAME);
  if (!namedAlbum) {
    return null;
  }
  if (await isRecordingAlbum(namedAlbum)) {
    return namedAlbum.id;
  }
  for (const album of await Album.getAll()) {
    if (await isRecordingAlbum(album)) {
      return album.id;
    }
  }
  return null;
}

async function listVideos(albumId) {
  const rows = await queryVideos(new Album(albumId)).exeForMetadata();
  return rows.map((row) => ({
    id: row.id,
    uri: row.id,
    fileName: row.filename ?? '',
    createdAtMs: row.creationTime ?? row.modificationTime,
    durationMs: row.duration,
    width: row.width,
    height: row.height,
  }));
}

/**
 * Up to API 28 the library copies under the final name and indexes the file afterwards. An
 * interrupted copy is therefore unlisted, holds its space, and appears at the next media scan.
 */
function deleteUnindexedCopy(fileName) {
  const file = new File(`file:///sdcard/${ALBUM_PATH}`, fileName);
  if (file.exists) {
    file.delete();
  }
}

async function copyIntoAlbum(fileUri) {
  const album = await Album.create(ALBUM_NAME, [fileUri]);
  return album.id;
}

async function copyIntoLegacyAlbum(fileUri) {
  const fileName = new File(fileUri).name;
  deleteUnindexedCopy(fileName);
  try {
    return await copyIntoAlbum(fileUri);
  } catch (error) {
    deleteUnindexedCopy(fileName);
    throw error;
  }
}

export function createMediaStore(apiLevel) {
  return {
    /** Whether a file deleted by another app can leave its row in the listing. */
    canHaveStaleRows: apiLevel <= STALE_ROW_MAX_API_LEVEL,
    hasDeleteDialog: apiLevel >= DELETE_DIALOG_MIN_API_LEVEL,
    findAlbumId,
    listVideos,

    /** Copies `fileUri`, whose name must not be listed yet, and resolves to the album id. */
    saveVideo: apiLevel <= LEGACY_STORAGE_MAX_API_LEVEL ? copyIntoLegacyAlbum : copyIntoAlbum,

    /** The listing has no duration up to API 28. */
    getDurationMs: (id) => new Asset(id).getDuration(),

    getFileUri: (id) => new Asset(id).getUri(),

    /** Rejects if the user refuses the system dialog. Without that dialog it never rejects. */
    deleteVideos: (ids) => Asset.delete(ids.map((id) => new Asset(id))),
  };
}
