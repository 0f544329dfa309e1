import { CAMERA_FACINGS, QUALITIES } from '../constants/video';

export const getOppositeFacing = (facing) => (facing === 'back' ? 'front' : 'back');

/** Returns `quality` if supported, else the highest lower one, else the nearest higher one. */
export function resolveSupportedQuality(quality, supportedQualities) {
  const qualitiesUpToRequested = QUALITIES.slice(0, QUALITIES.indexOf(quality) + 1);
  const candidates = qualitiesUpToRequested.filter((value) => supportedQualities.includes(value));
  return candidates.pop() ?? supportedQualities[0];
}

/**
 * Combines the stored preferences with what the cameras support. The preferences are not changed,
 * so switching back to a camera restores the quality that only it supports.
 */
export function resolveCameraSetup(settings, capabilitiesByFacing) {
  const availableFacings = CAMERA_FACINGS.filter(
    (facing) => capabilitiesByFacing[facing].isAvailable,
  );
  const cameraFacing = availableFacings.length === 1 ? availableFacings[0] : settings.cameraFacing;
  const { hasTorch, qualities } = capabilitiesByFacing[cameraFacing];
  // CameraX generates its own profiles for a camera that reports none.
  const supportedQualities = qualities.length > 0 ? qualities : QUALITIES;
  return {
    cameraFacing,
    canSwitchCamera: availableFacings.length > 1,
    quality: resolveSupportedQuality(settings.quality, supportedQualities),
    supportedQualities,
    hasTorch,
    flashOn: hasTorch && settings.flashOn,
  };
}
