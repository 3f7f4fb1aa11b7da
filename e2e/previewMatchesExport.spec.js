const {randomUUID} = require('node:crypto');

const {PNG} = require('pngjs');

const {createLook} = require('../constants/looks');
const {addBroll} = require('../tools/timeline/broll');
const {composeEdit} = require('../tools/timeline/composition');
const {createDefaultEdit, updateCaptions} = require('../tools/timeline/edit');
const {addZoom} = require('../tools/timeline/zooms');
const {pressButton} = require('./support/controls');
const {setCredits} = require('./support/credits');
const {exportVideo} = require('./support/editor');
const {downloadLatestRender} = require('./support/exportedVideo');
const {BRAND, createApiCaller, expect, test} = require('./support/fixtures');
const {
  createShootWithFootage,
  getDemoPath,
  uploadAsset,
} = require('./support/footage');
const {
  measureColorShift,
  measureDisplacement,
  readVideoFrame,
  runFfmpeg,
  seekPreview,
} = require('./support/previewFrames');

const MAX_DISPLACEMENT_RATIO = 0.01;
const MAX_COLOR_SHIFT = 4;
// A third of the exported size, which the full-screen preview has in this viewport.
const PREVIEW_SIZE = {width: 360, height: 640};
const EFFECT_START_FRAME = 15;
// During the first word's pop, while a zoom eases in, and inside the zoom or b-roll.
const COMPARED_FRAMES = [1, 19, 45];

// Between them, the cases hold every caption style, text layout and look.
const CASES = [
  {
    title: 'an eased zoom',
    style: 'pill',
    layout: 'hook',
    look: 'natural',
    zoom: {scale: 2},
  },
  {
    title: 'b-roll at fit',
    style: 'karaoke',
    layout: 'title',
    look: 'warm',
    broll: {fileName: 'oven.mp4', scale: 1},
  },
  {
    title: 'b-roll between fit and fill',
    style: 'outline',
    layout: 'lowerThird',
    look: 'cool',
    broll: {fileName: 'oven.mp4', scale: 2},
  },
  {
    title: 'b-roll at fill',
    style: 'oneWord',
    layout: 'none',
    look: 'soft',
    broll: {fileName: 'oven.mp4', scale: 4},
  },
  {
    title: 'a script font and no logo',
    style: 'boxed',
    layout: 'endCard',
    look: 'natural',
    brand: {headingFont: 'Pacifico', logoAssetId: null},
  },
  {
    title: 'a transparent photo over an automatic zoom',
    style: 'label',
    layout: 'none',
    look: 'warm',
    zoom: {scale: 1.15, isAuto: true},
    broll: {fileName: 'logo.png', scale: 1},
    brand: {headingFont: 'Playfair Display'},
  },
];

/** Creates an account whose shoot has a 3 s take and two b-roll assets. */
const createSharedShoot = async () => {
  const session = await createApiCaller()('POST', '/dev/accounts');
  const owner = {...session, callApi: createApiCaller(session.token)};
  const takePath = test.info().outputPath('take.mp4');
  runFfmpeg(['-i', getDemoPath('take.mp4'), '-t', '3', '-c', 'copy', takePath]);
  await owner.callApi('PUT', '/brand', BRAND);
  await setCredits(owner, 100);
  const {id: shootId} = await createShootWithFootage(owner, {
    takePath,
    hasLogo: true,
  });
  const brollIds = {};
  for (const fileName of ['oven.mp4', 'logo.png']) {
    const asset = await uploadAsset(owner, getDemoPath(fileName), {
      shootId,
      role: 'broll',
    });
    brollIds[fileName] = asset.id;
  }
  const shoot = await owner.callApi('GET', `/shoots/${shootId}`);
  const {brand} = await owner.callApi('GET', '/brand');
  const composition = composeEdit({
    transcript: await owner.callApi('GET', `/shoots/${shootId}/transcript`),
    edit: createDefaultEdit(),
    assets: shoot.assets,
    shoot,
    brand,
  });
  return {
    session,
    owner,
    shootId,
    brollIds,
    logoAssetId: brand.logo.assetId,
    composition,
  };
};

const createEdit = ({composition, brollIds}, {style, layout, zoom, broll}) => {
  const placement = {id: 'effect', startFrame: EFFECT_START_FRAME};
  const edit = {
    ...updateCaptions(composition.edit, {style}),
    layout,
    textSlots: ['Worth a three-day wait 🍞', 'Ana, our head baker'],
  };
  if (zoom) {
    const [entry] = addZoom(composition, placement).zooms;
    edit.zooms = [{...entry, ...zoom}];
  }
  if (broll) {
    const assetId = brollIds[broll.fileName];
    const [entry] = addBroll(composition, {...placement, assetId}).broll;
    edit.broll = [{...entry, frameCount: 40, scale: broll.scale}];
  }
  return edit;
};

const applyCase = async (sharedShoot, testCase) => {
  const {owner, shootId, logoAssetId, composition} = sharedShoot;
  const {look, brand} = testCase;
  await owner.callApi('PUT', '/brand', {...BRAND, logoAssetId, ...brand});
  await owner.callApi('PATCH', `/assets/${composition.clips[0].asset.id}`, {
    look: createLook({id: look, hasRetouch: look === 'soft'}),
  });
  const {version} = await owner.callApi('GET', `/shoots/${shootId}/edit`);
  await owner.callApi('PUT', `/shoots/${shootId}/edit`, {
    baseVersion: version,
    idempotencyKey: randomUUID(),
    content: createEdit(sharedShoot, testCase),
  });
};

/** Exports from the editor, returns to it, and resolves with the path of the video. */
const exportShoot = async (page, {owner, shootId}) => {
  await page.goto(`/shoots/${shootId}/editor`);
  await exportVideo(page);
  await pressButton(page, 'Back');
  return downloadLatestRender(owner, {id: shootId});
};

const capturePreviewFrame = async (page, frame) => {
  const path = test.info().outputPath(`preview.${frame}.png`);
  return PNG.sync.read(
    await page.getByTestId('preview-stage').screenshot({path}),
  );
};

// Ingest is the slowest step, so the cases share one shoot and each sets all that it depends on.
let sharedShoot;

test.use({viewport: {width: PREVIEW_SIZE.width, height: 800}});

test.beforeAll(async () => {
  sharedShoot = await createSharedShoot();
});

test.beforeEach(({context}) =>
  context.addInitScript(
    session => localStorage.setItem('session', JSON.stringify(session)),
    sharedShoot.session,
  ),
);

for (const testCase of CASES) {
  const {title, style, layout, look} = testCase;

  test(`the preview matches the export with ${title} (style=${style}, layout=${layout}, look=${look})`, async ({
    page,
  }) => {
    await applyCase(sharedShoot, testCase);
    const videoPath = await exportShoot(page, sharedShoot);
    await pressButton(page, 'Full screen');

    const {frameCount} = sharedShoot.composition;
    for (const frame of COMPARED_FRAMES) {
      const exported = readVideoFrame(videoPath, frame, PREVIEW_SIZE);
      await seekPreview(page, frame, frameCount);
      // Retried, because nothing reports when the pictures have loaded and been painted.
      await expect(async () => {
        const preview = await capturePreviewFrame(page, frame);
        const displacementRatio = measureDisplacement(preview, exported);
        const colorShift = measureColorShift(preview, exported);
        expect(displacementRatio).toBeLessThanOrEqual(MAX_DISPLACEMENT_RATIO);
        expect(colorShift).toBeLessThanOrEqual(MAX_COLOR_SHIFT);
        console.log(
          `frame=${frame} displacement=${(100 * displacementRatio).toFixed(2)}% colorShift=${colorShift.toFixed(1)}`,
        );
      }, `frame=${frame}`).toPass({timeout: 60_000});
    }
  });
}
