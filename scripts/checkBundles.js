// Exports the iOS and Android release bundles, prints their sizes, and fails if one holds dev/ code.
const {execSync} = require('node:child_process');
const fs = require('node:fs');

const OUTPUT_DIRECTORY = 'dist';

const readJson = name =>
  JSON.parse(fs.readFileSync(`${OUTPUT_DIRECTORY}/${name}`, 'utf8'));

const formatSize = names => {
  const sizeBytes = names.reduce(
    (total, name) => total + fs.statSync(`${OUTPUT_DIRECTORY}/${name}`).size,
    0,
  );
  return `${(sizeBytes / 1e6).toFixed(1)} MB`;
};

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler =
  process.platform !== 'linux' || process.arch === 'x64';
execSync(
  `npx expo export --platform ios --platform android --source-maps ${hasHermesCompiler ? '' : '--no-bytecode'}`,
  {stdio: ['ignore', 'ignore', 'inherit']},
);

for (const [platform, {bundle, assets}] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const {sources} = readJson(`${bundle}.map`);
  if (!sources.includes('/App.js')) {
    throw new Error(
      `The source map of platform=${platform} does not list /App.js`,
    );
  }
  const devSources = sources.filter(source =>
    /^\/(dev|e2e|server|__tests__)\//.test(source),
  );
  if (devSources.length > 0) {
    throw new Error(
      `The bundle of platform=${platform} holds ${devSources.join(', ')}`,
    );
  }
  const assetPaths = [...new Set(assets.map(asset => asset.path))];
  const fontCount = assets.filter(asset => asset.ext === 'ttf').length;
  console.log(
    `${platform}: code ${formatSize([bundle])}, assets ${formatSize(assetPaths)} with ${fontCount} fonts`,
  );
}
