const {
  openNewestVideo,
  openSheet,
  pressButton,
  recordShortVideo,
  selectPreset,
  selectTiles,
  startRecording,
  waitForText,
} = require('./actions');

const GRANTED = 'permissions=granted';
const WITH_VIDEOS = `${GRANTED}&recordingCount=24`;
const TRANSITION_SETTLE_MS = 400;
const THUMBNAIL_SETTLE_MS = 1500;

async function openGallery(page) {
  await pressButton(page, 'Gallery');
  await page.waitForTimeout(THUMBNAIL_SETTLE_MS);
}

const pressReady = (page) => pressButton(page, 'I’m ready');

async function requestDeletion(page) {
  await selectTiles(page, [0, 1, 2]);
  await pressButton(page, 'Delete selected');
}

async function confirmDeletion(page) {
  await requestDeletion(page);
  await pressButton(page, 'Delete');
}

/** Name → [scenario query, text that proves the state is shown, steps that lead to it]. */
const SCREEN_STATES = {
  'setup-first-launch': ['', 'Not asked'],
  'setup-android-9': ['apiLevel=28', 'To save videos on this phone.'],
  'setup-blocked': ['permissions=blocked', 'Open settings'],
  'setup-microphone-denied': [
    'permissions=microphoneDenied',
    'You can still record',
    (page) => pressButton(page, 'Recording without sound'),
  ],

  'recorder-idle': [WITH_VIDEOS, 'I’m ready'],
  'recorder-ad-no-sound': ['permissions=microphoneDenied&ads=banner', 'Recording without sound'],
  'recorder-sheet-countdown': [
    GRANTED,
    'to get into position',
    (page) => openSheet(page, 'Countdown'),
  ],
  'recorder-sheet-duration': [
    GRANTED,
    'Room for about',
    async (page) => {
      await selectPreset(page, 'Duration', '30 s');
      await openSheet(page, 'Duration');
    },
  ],
  'recorder-sheet-quality': [
    GRANTED,
    'Not supported by the front camera',
    async (page) => {
      await pressButton(page, 'Camera: Rear');
      await openSheet(page, 'Quality');
    },
  ],
  'recorder-quality-fallback': [
    GRANTED,
    'Quality changed to HD',
    async (page) => {
      await openSheet(page, 'Quality');
      await page.getByRole('radio', { name: 'FHD' }).click();
      await pressButton(page, 'Camera: Rear');
    },
  ],
  'recorder-countdown': [
    GRANTED,
    'Get into position',
    async (page) => {
      await selectPreset(page, 'Countdown', '10 s');
      await pressReady(page);
    },
  ],
  'recorder-waiting-for-camera': [`${GRANTED}&camera=busy`, 'Starting camera…', startRecording],
  'recorder-recording': [
    GRANTED,
    /^0:(10|0\d) left$/,
    async (page) => {
      await selectPreset(page, 'Duration', '15 s');
      await startRecording(page);
    },
  ],
  'recorder-recording-no-limit': [
    GRANTED,
    /^30:\d\d$/,
    async (page) => {
      await page.clock.install();
      await startRecording(page);
      await waitForText(page, /^0:0[2-9]$/);
      await page.clock.fastForward('29:58');
    },
  ],
  'recorder-saving': [`${GRANTED}&fault=savePending`, 'Saving…', recordShortVideo],
  'recorder-saved': [GRANTED, 'Video saved', recordShortVideo],
  'recorder-saved-early': [`${GRANTED}&fault=cameraInterrupted`, 'Stopped early', startRecording],
  'recorder-camera-unavailable': [`${GRANTED}&camera=unavailable`, 'Camera unavailable'],
  'recorder-recording-failed': [`${GRANTED}&fault=recordError`, 'Recording failed', startRecording],
  'recorder-storage-low': [`${GRANTED}&freeMegabytes=150`, 'Storage is running low', pressReady],
  'recorder-storage-blocked': [`${GRANTED}&freeMegabytes=40`, 'Not enough storage', pressReady],
  'recorder-storage-duration': [
    `${GRANTED}&freeMegabytes=1500`,
    'The full duration won’t fit',
    async (page) => {
      await selectPreset(page, 'Duration', '30 min');
      await pressReady(page);
    },
  ],
  'recorder-save-failed': [`${GRANTED}&fault=saveError`, 'Video not saved yet', recordShortVideo],
  'recorder-unsaved-video': [
    `${GRANTED}&fault=saveError&ads=banner`,
    '1 video not saved',
    async (page) => {
      await recordShortVideo(page);
      await pressButton(page, 'Later');
    },
  ],

  'gallery-grid': [WITH_VIDEOS, '24 videos', openGallery],
  'gallery-banner': [`${WITH_VIDEOS}&ads=banner`, '24 videos', openGallery],
  'gallery-loading': [`${GRANTED}&fault=listPending`, 'Loading your videos…', openGallery],
  'gallery-empty': [GRANTED, 'No recordings yet', openGallery],
  'gallery-load-error': [`${GRANTED}&fault=listError`, 'Couldn’t load your videos', openGallery],
  'gallery-refresh-error': [`${WITH_VIDEOS}&fault=refreshError`, 'Couldn’t refresh', openGallery],
  'gallery-placeholders': [`${WITH_VIDEOS}&fault=thumbnailError`, '24 videos', openGallery],
  'gallery-selection': [WITH_VIDEOS, '3 selected', (page) => selectTiles(page, [0, 2, 4])],
  'gallery-delete-confirmation': [WITH_VIDEOS, 'Delete 3 videos?', requestDeletion],
  'gallery-deleting': [`${WITH_VIDEOS}&fault=deletePending`, 'Deleting 3 videos…', confirmDeletion],
  'gallery-delete-partial': [
    `${WITH_VIDEOS}&fault=deletePartial&ads=banner`,
    'Deleted 2 of 3',
    confirmDeletion,
  ],

  'player-paused': [
    WITH_VIDEOS,
    /^0:1\d$/,
    async (page) => {
      await openNewestVideo(page);
      await pressButton(page, 'Pause');
      await page.getByRole('slider').click();
    },
  ],
  'player-share-unavailable': [
    `${WITH_VIDEOS}&fault=shareUnavailable`,
    'Sharing is unavailable',
    async (page) => {
      await openNewestVideo(page);
      await pressButton(page, 'Pause');
      await pressButton(page, 'Share');
    },
  ],
  'player-missing': [`${WITH_VIDEOS}&fault=fileMissing`, 'moved or deleted', openNewestVideo],
  'player-damaged': [`${WITH_VIDEOS}&fault=fileDamaged`, 'probably damaged', openNewestVideo],

  settings: ['permissions=microphoneDenied', 'Sound cues', (page) => pressButton(page, 'Settings')],
  'render-error': [`${GRANTED}&fault=renderError`, 'Something went wrong'],
};

async function showScreenState(page, name) {
  const [query, expectedText, runSteps] = SCREEN_STATES[name];
  await page.goto(`/?${query}`);
  await runSteps?.(page);
  await waitForText(page, expectedText);
  await page.waitForTimeout(TRANSITION_SETTLE_MS);
}

module.exports = { SCREEN_STATE_NAMES: Object.keys(SCREEN_STATES), showScreenState };
