// Exports the iOS and Android release bundles and prints their sizes.
// Fails if one holds dev/ code or an unused font.
const {execSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
// A font is in use if one of these files names it.
const FONT_USAGE_PATHS = [
  'components/common/Icon.js',
  'constants/brandFonts.js',
  'constants/theme.js',
];

const readJson = name =>
  JSON.parse(fs.readFileSync(`${OUTPUT_DIRECTORY}/${name}`, 'utf8'));

const formatSize = names => {
  const sizeBytes = names.reduce(
    (total, name) => total + fs.statSync(`${OUTPUT_DIRECTORY}/${name}`).size,
    0,
  );
  return `${(sizeBytes / 1e6).toFixed(1)} MB`;
};

const isDevSource = source => /^\/(dev|e2e|server|__tests__)\//.test(source);

const isUnusedFont = source =>
  source.endsWith('.ttf') &&
  !FONT_USAGE_PATHS.some(usagePath =>
    fs
      .readFileSync(usagePath, 'utf8')
      .includes(`${path.basename(source, '.ttf')}'`),
  );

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
  const excessSources = sources.filter(
    source => isDevSource(source) || isUnusedFont(source),
  );
  if (excessSources.length > 0) {
    throw new Error(
      `The bundle of platform=${platform} holds ${excessSources.join(', ')}`,
    );
  }
  const assetPaths = [...new Set(assets.map(asset => asset.path))];
  const fontCount = assets.filter(asset => asset.ext === 'ttf').length;
  console.log(
    `${platform}: code ${formatSize([bundle])}, assets ${formatSize(assetPaths)} with ${fontCount} fonts`,
  );
}
