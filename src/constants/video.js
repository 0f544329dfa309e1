export const ALBUM_NAME = 'SoloTake';
export const ALBUM_PATH = `Movies/${ALBUM_NAME}`;

/** In ascending order. */
export const QUALITIES = ['SD', 'HD', 'FHD'];

export const QUALITY_PROFILES = {
  SD: { width: 720, height: 480, bitsPerSecond: 2_500_000 },
  HD: { width: 1280, height: 720, bitsPerSecond: 6_000_000 },
  FHD: { width: 1920, height: 1080, bitsPerSecond: 12_000_000 },
};

export const CAMERA_FACINGS = ['back', 'front'];
