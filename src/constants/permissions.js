export const PERMISSIONS = [
  {
    name: 'camera',
    title: 'Camera',
    icon: 'videocam-outline',
    reason: 'To preview and record video.',
  },
  {
    name: 'microphone',
    title: 'Microphone',
    icon: 'mic-outline',
    reason: 'To record sound with your video.',
  },
  {
    name: 'storage',
    title: 'Storage',
    icon: 'folder-outline',
    reason: 'To save videos on this phone.',
  },
];
