import { Asset } from 'expo-asset';
import { MEBIBYTE } from '../../src/constants/limits';
import { createFileName } from '../../src/domain/fileNames';

const MINUTE_MS = 60_000;
const VIDEOS_PER_DAY = 3;
const SAMPLE_DURATION_MS = 30_000;

/** Lists `recordingCount` videos, a few a day, which all play sample.mp4. */
export function createSampleVideos({ recordingCount, fault }, fileSystem) {
  const sampleUri =
    fault === 'fileDamaged' ? 'data:video/mp4,' : Asset.fromModule(require('./sample.mp4')).uri;
  return Array.from({ length: recordingCount }, (_, index) => {
    const dayIndex = Math.floor(index / VIDEOS_PER_DAY);
    const createdAtMs = Date.now() - (dayIndex * 23 * 60 + (index + 1) * 4) * MINUTE_MS;
    const fileName = createFileName(createdAtMs, []);
    return {
      id: `content://media/external/video/media/${index}`,
      uri: fileSystem.writeFile('album', fileName, { size: 22 * MEBIBYTE }, sampleUri),
      fileName,
      createdAtMs,
      durationMs: SAMPLE_DURATION_MS,
      width: 720,
      height: 1280,
    };
  });
}
