import { resolveCameraSetup, resolveSupportedQuality } from '../../src/domain/cameraSetup';
import { parseSettings } from '../../src/domain/settings';

it.each([
  ['HD', ['SD', 'HD', 'FHD'], 'HD'],
  ['FHD', ['SD', 'HD'], 'HD'],
  ['HD', ['SD', 'FHD'], 'SD'],
  ['SD', ['HD', 'FHD'], 'HD'],
])('resolveSupportedQuality(%s, %j) is %s', (quality, supportedQualities, expectedQuality) => {
  expect(resolveSupportedQuality(quality, supportedQualities)).toBe(expectedQuality);
});

it('allows every quality on a camera that reports none', () => {
  const capabilities = { isAvailable: true, hasTorch: false, qualities: [] };

  const setup = resolveCameraSetup(parseSettings(null), {
    back: capabilities,
    front: capabilities,
  });

  expect(setup.supportedQualities).toEqual(['SD', 'HD', 'FHD']);
});
