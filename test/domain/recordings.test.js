import { mergeListing, parseRecordingCache } from '../../src/domain/recordings';

const VIDEO = {
  id: 'content://media/external/video/media/1',
  uri: 'content://media/external/video/media/1',
  fileName: 'VID_20270111_184100.mp4',
  createdAtMs: null,
  durationMs: null,
  width: 720,
  height: 1280,
};

const RELEASE_1_RECORDING = {
  id: VIDEO.id,
  uri: VIDEO.uri,
  fileName: VIDEO.fileName,
  createdAt: '2027-01-11T17:41:00.000Z',
  durationMs: 30_000,
  width: 720,
  height: 1280,
  sizeBytes: 23_000_000,
  quality: 'HD',
  cameraFacing: 'front',
  hasAudio: false,
};

it('opens the cache of release 1.0.0 whole', () => {
  expect(parseRecordingCache([RELEASE_1_RECORDING])).toEqual([RELEASE_1_RECORDING]);
});

describe('mergeListing', () => {
  it('returns the cached array itself when nothing changed', () => {
    const cachedRecordings = [RELEASE_1_RECORDING];

    expect(mergeListing(cachedRecordings, [VIDEO])).toBe(cachedRecordings);
  });

  it('drops the cached details when an id is reused for another file', () => {
    const otherVideo = { ...VIDEO, fileName: 'VID_20270112_090000.mp4' };

    expect(mergeListing([RELEASE_1_RECORDING], [otherVideo])).toMatchObject([
      { cameraFacing: null },
    ]);
  });

  it('sorts a video without a date last', () => {
    const undatedVideo = { ...VIDEO, id: 'other', fileName: 'renamed.mp4' };

    expect(mergeListing([], [undatedVideo, VIDEO]).map(({ id }) => id)).toEqual([
      VIDEO.id,
      'other',
    ]);
  });
});
