// Writes the sound cues to assets/sounds as 16-bit mono WAV files.
const fs = require('node:fs');
const path = require('node:path');
const { WaveFile } = require('wavefile');

const SAMPLE_RATE_HZ = 16_000;
const FADE_MS = 8;
const AMPLITUDE = 0.9 * 32767;

/** Each cue is a sequence of [frequencyHz, durationMs]. Phone speakers are weak below 500 Hz. */
const CUES = {
  tick: [[1047, 110]],
  'final-tick': [[1568, 140]],
  end: [
    [1047, 130],
    [1319, 130],
    [1568, 260],
  ],
  alert: [
    [880, 170],
    [622, 170],
    [880, 170],
    [622, 260],
  ],
};

function synthesizeTone([frequencyHz, durationMs]) {
  return Array.from({ length: (SAMPLE_RATE_HZ * durationMs) / 1000 }, (_, index) => {
    const timeMs = (1000 * index) / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeMs / FADE_MS, (durationMs - timeMs) / (4 * FADE_MS));
    return Math.round(AMPLITUDE * envelope * Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000));
  });
}

for (const [name, tones] of Object.entries(CUES)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', tones.flatMap(synthesizeTone));
  fs.writeFileSync(path.join('assets/sounds', `${name}.wav`), waveFile.toBuffer());
}
