// Exports the Android bundle, prints its size, and fails if it is too large or holds dev/ or test/.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const MAX_SIZE_BYTES = 2_900_000;

function exportBundle(...flags) {
  execFileSync('npx', ['expo', 'export', '--platform', 'android', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  const { bundle, assets } = metadata.fileMetadata.android;
  return {
    bundlePath: path.join(OUTPUT_DIRECTORY, bundle),
    assetPaths: assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)),
  };
}

function checkModules() {
  const { bundlePath } = exportBundle('--source-maps');
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  if (!sources.includes('/src/App.js')) {
    throw new Error(`Cannot check modules: /src/App.js is not in the source map of ${bundlePath}`);
  }
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The Android bundle holds forbiddenSources=${forbiddenSources}`);
  }
}

function checkSize() {
  const { bundlePath, assetPaths } = exportBundle();
  const sizeBytes = [bundlePath, ...new Set(assetPaths)].reduce(
    (totalBytes, filePath) => totalBytes + fs.statSync(filePath).size,
    0,
  );
  console.log(`Android bytecode and assets: ${(sizeBytes / 1e6).toFixed(2)} MB`);
  if (sizeBytes > MAX_SIZE_BYTES) {
    throw new Error(`sizeBytes=${sizeBytes} exceeds MAX_SIZE_BYTES=${MAX_SIZE_BYTES}`);
  }
}

checkModules();
checkSize();
