import { createFileName } from '../../src/domain/fileNames';
import { INITIAL_SESSION, reduceRecorderSession } from '../../src/domain/recorderSession';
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

it('gives distinct names to the two occurrences of the hour that daylight saving repeats', () => {
  const firstName = createFileName(Date.parse('2027-10-31T00:30:00Z'), []);

  const secondName = createFileName(Date.parse('2027-10-31T01:30:00Z'), [firstName]);

  expect([firstName, secondName]).toEqual(['VID_20271031_023000.mp4', 'VID_20271031_023001.mp4']);
});

describe('reduceRecorderSession', () => {
  const session = { ...INITIAL_SESSION, id: 2, state: 'saving' };

  it('ignores an event of an earlier session', () => {
    expect(reduceRecorderSession(session, { type: 'completed', sessionId: 1 })).toBe(session);
  });

  it('ignores an event that the state does not accept', () => {
    expect(reduceRecorderSession(session, { type: 'recordingStarted', sessionId: 2 })).toBe(
      session,
    );
  });
});
