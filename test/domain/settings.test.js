import { parseSettings, stepDuration } from '../../src/domain/settings';

const DEFAULTS = {
  countdownSec: 5,
  durationSec: null,
  cameraFacing: 'back',
  quality: 'HD',
  flashOn: false,
  soundCuesEnabled: true,
};

describe('parseSettings', () => {
  it.each([null, 7, 'text', []])('returns the defaults for %j', (storedValue) => {
    expect(parseSettings(storedValue)).toEqual(DEFAULTS);
  });

  it('opens the settings of release 1.0.0 whole', () => {
    const settings = {
      countdownSec: 0,
      durationSec: 1800,
      cameraFacing: 'front',
      quality: 'SD',
      flashOn: true,
      soundCuesEnabled: false,
    };

    expect(parseSettings({ ...settings, updatedAt: '2027-01-11T17:41:00.000Z' })).toEqual(settings);
  });

  it.each([
    ['countdownSec', 61],
    ['countdownSec', -1],
    ['countdownSec', 2.5],
    ['durationSec', 4],
    ['durationSec', '30'],
    ['quality', '4K'],
    ['soundCuesEnabled', 0],
  ])('resets only %s when it is %j', (name, value) => {
    expect(parseSettings({ flashOn: true, [name]: value })).toEqual({ ...DEFAULTS, flashOn: true });
  });
});

it.each([
  [null, 1, 5],
  [null, 60, 60],
  [5, -1, null],
  [59, 1, 60],
  [60, -60, null],
  [1790, 60, 1800],
])('stepDuration(%j, %i) is %j', (durationSec, deltaSec, expectedSec) => {
  expect(stepDuration(durationSec, deltaSec)).toBe(expectedSec);
});
