const fs = require('node:fs');
const path = require('node:path');
const { WaveFile } = require('wavefile');

/** Turns a WAV import into its name and real length, so that tests can check what overlaps what. */
module.exports = {
  process(_, filePath) {
    const { data, fmt } = new WaveFile(fs.readFileSync(filePath));
    const sound = {
      name: path.basename(filePath, '.wav'),
      durationMs: (1000 * data.chunkSize) / fmt.byteRate,
    };
    return { code: `module.exports = ${JSON.stringify(sound)};` };
  },
};
