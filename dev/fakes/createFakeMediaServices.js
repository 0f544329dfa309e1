import { getUriFileName } from '../../src/domain/fileNames';
import { drawRoom } from './drawRoom';
import { loadVideo } from './loadVideo';
import { createSampleVideos } from './sampleVideos';
import { waitForTimeout } from './waitForTimeout';

const ALBUM_ID = '1';
const WRITE_DELAY_MS = 700;

/** Returns the `mediaStore` and `extractFrame` services, which share the list of videos. */
export function createFakeMediaServices(scenario, fileSystem) {
  const { fault } = scenario;
  const sampleVideos = createSampleVideos(scenario, fileSystem);
  let videos = sampleVideos;
  let listingCount = 0;
  let nextRowNumber = videos.length;
  const hangOnFault = (faultName) => fault === faultName && new Promise(() => {});
  const findVideo = (id) => videos.find((video) => video.id === id);

  const mediaStore = {
    canHaveStaleRows: false,
    hasDeleteDialog: false,
    findAlbumId: async () => ALBUM_ID,
    getDurationMs: async (id) => findVideo(id).durationMs,
    getFileUri: async (id) => findVideo(id).uri,

    async listVideos() {
      performance.mark('listVideos');
      listingCount += 1;
      if (fault === 'listError' || (fault === 'refreshError' && listingCount > 1)) {
        throw new Error(`Cannot list the album: fault=${fault}`);
      }
      await hangOnFault('listPending');
      if (fault === 'fileMissing' && listingCount === 2) {
        // The newest file disappears right after the Gallery has listed it.
        await fileSystem.deleteFile(videos[0].uri);
        return videos;
      }
      return videos.filter(({ uri }) => fileSystem.getFileSize(uri) !== null);
    },

    async saveVideo(fileUri) {
      await hangOnFault('savePending');
      await waitForTimeout(WRITE_DELAY_MS);
      if (fault === 'saveError') {
        throw new Error(`Cannot save fileUri=${fileUri}: fault=${fault}`);
      }
      const fileName = getUriFileName(fileUri);
      const uri = await fileSystem.copyFile(fileUri, 'album', fileName);
      const { duration, videoWidth: width, videoHeight: height } = await loadVideo(uri);
      const id = `content://media/external/video/media/${nextRowNumber++}`;
      const durationMs = Math.round(duration * 1000);
      videos = [
        ...videos,
        { id, uri, fileName, createdAtMs: Date.now(), durationMs, width, height },
      ];
      return ALBUM_ID;
    },

    async deleteVideos(ids) {
      await hangOnFault('deletePending');
      await waitForTimeout(WRITE_DELAY_MS);
      if (fault === 'deleteRefused') {
        throw new Error(`Cannot delete idCount=${ids.length}: fault=${fault}`);
      }
      const deletedIds = new Set(fault === 'deletePartial' ? ids.slice(1) : ids);
      videos = videos.filter(({ id }) => !deletedIds.has(id));
    },
  };

  async function drawFrame(videoUri, timeMs) {
    const canvas = document.createElement('canvas');
    const sampleIndex = sampleVideos.findIndex(({ uri }) => uri === videoUri);
    if (sampleIndex >= 0) {
      Object.assign(canvas, { width: 270, height: 360 });
      drawRoom(canvas, { timeMs: sampleIndex * 1100, paletteIndex: Math.floor(sampleIndex / 3) });
    } else {
      const video = await loadVideo(videoUri, timeMs);
      Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
      canvas.getContext('2d').drawImage(video, 0, 0);
    }
    return canvas;
  }

  async function extractFrame(videoUri, timeMs) {
    performance.mark('extractFrame');
    if (fault === 'thumbnailError') {
      throw new Error(`Cannot extract a frame of videoUri=${videoUri}: fault=${fault}`);
    }
    const canvas = await drawFrame(videoUri, timeMs);
    const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg'));
    return fileSystem.writeFile('frames', `${crypto.randomUUID()}.jpg`, blob);
  }

  return { mediaStore, extractFrame };
}
