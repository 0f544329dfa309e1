import { QUALITIES, QUALITY_PROFILES } from '../constants/video';
import { parseFileNameTime } from './fileNames';

function inferQuality({ width, height }) {
  const shortSide = Math.min(width, height);
  return QUALITIES.find((quality) => QUALITY_PROFILES[quality].height === shortSide) ?? null;
}

function createRecording(video) {
  const createdAtMs = parseFileNameTime(video.fileName) ?? video.createdAtMs;
  return {
    id: video.id,
    uri: video.uri,
    fileName: video.fileName,
    createdAt: createdAtMs === null ? null : new Date(createdAtMs).toISOString(),
    durationMs: video.durationMs,
    width: video.width,
    height: video.height,
    sizeBytes: null,
    quality: inferQuality(video),
    cameraFacing: null,
    hasAudio: null,
  };
}

function mergeRecording(cachedRecording, video) {
  // The media store reuses ids after its database is rebuilt, so the name has to match too.
  if (cachedRecording?.fileName !== video.fileName) {
    return createRecording(video);
  }
  const hasNewDuration =
    video.durationMs !== null && video.durationMs !== cachedRecording.durationMs;
  return hasNewDuration ? { ...cachedRecording, durationMs: video.durationMs } : cachedRecording;
}

function compareNewestFirst(first, second) {
  const firstTime = first.createdAt ?? '';
  const secondTime = second.createdAt ?? '';
  if (firstTime === secondTime) {
    return 0;
  }
  return firstTime > secondTime ? -1 : 1;
}

export const indexById = (recordings) =>
  new Map(recordings.map((recording) => [recording.id, recording]));

/**
 * Returns one recording per listed video, newest first, keeping the fields that only the cache
 * knows. Unchanged recordings, and an unchanged array, keep their identity.
 */
export function mergeListing(cachedRecordings, videos) {
  const cachedById = indexById(cachedRecordings);
  const recordings = videos
    .map((video) => mergeRecording(cachedById.get(video.id), video))
    .sort(compareNewestFirst);
  const isUnchanged =
    recordings.length === cachedRecordings.length &&
    recordings.every((recording, index) => recording === cachedRecordings[index]);
  return isUnchanged ? cachedRecordings : recordings;
}

const isValidRecording = (value) =>
  [value?.id, value?.uri, value?.fileName].every((field) => typeof field === 'string') &&
  (value.createdAt === null || !Number.isNaN(Date.parse(value.createdAt))) &&
  (value.durationMs === null || Number.isFinite(value.durationMs));

/** Drops invalid entries of `storedValue`; the next listing recreates them. */
export function parseRecordingCache(storedValue) {
  return Array.isArray(storedValue) ? storedValue.filter(isValidRecording) : [];
}
