const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const {expect} = require('@playwright/test');

const DEMO = require('../../server/dev/demo/content.json');

const INGEST_TIMEOUT_MS = 180_000;

const getDemoPath = fileName =>
  path.resolve(__dirname, '../../server/dev/demo/media', fileName);

/** Uploads a file through the API and waits for its ingest. `fields` go to POST /assets. */
const uploadAsset = async ({callApi}, filePath, fields) => {
  const bytes = fs.readFileSync(filePath);
  const id = randomUUID();
  const {parts, partSizeBytes} = await callApi('POST', '/assets', {
    id,
    kind: 'video',
    role: 'main',
    mime: 'video/mp4',
    fileName: path.basename(filePath),
    sizeBytes: bytes.length,
    isKept: true,
    ...fields,
  });
  for (const {partNumber, url} of parts) {
    const body = bytes.subarray(
      (partNumber - 1) * partSizeBytes,
      partNumber * partSizeBytes,
    );
    await fetch(url, {method: 'PUT', body});
  }
  await callApi('POST', `/assets/${id}/complete`);
  const getAsset = () => callApi('GET', `/assets/${id}`);
  await expect
    .poll(async () => (await getAsset()).state, {
      timeout: INGEST_TIMEOUT_MS,
      intervals: [250],
    })
    .toMatch(/ready|failed/);
  return getAsset();
};

const addDemoLogo = async owner => {
  const logo = await uploadAsset(owner, getDemoPath('logo.png'), {
    shootId: null,
    kind: 'photo',
    role: 'logo',
    mime: 'image/png',
  });
  await owner.callApi('PUT', '/brand', {...DEMO.brand, logoAssetId: logo.id});
};

/** Creates a shoot with the demo's script and no footage, and resolves with its id. */
const createPlannedShoot = async (owner, shoot) => {
  const shootId = randomUUID();
  await owner.callApi('PUT', `/shoots/${shootId}`, {
    title: DEMO.title,
    script: DEMO.scriptLines.join('\n'),
    shotList: DEMO.shotList,
    ...shoot,
  });
  return shootId;
};

/**
 * Creates the demo shoot through the real pipeline and resolves with GET /shoots/{id}.
 * `shoot` overrides its fields, and `takePath` replaces its 21 s take.
 */
const createShootWithFootage = async (
  owner,
  {
    hasBroll = false,
    hasLogo = false,
    takePath = getDemoPath('take.mp4'),
    shoot,
  } = {},
) => {
  const shootId = await createPlannedShoot(owner, shoot);
  await uploadAsset(owner, takePath, {shootId, kind: 'take'});
  if (hasBroll) {
    await uploadAsset(owner, getDemoPath('loaf.mp4'), {
      shootId,
      role: 'broll',
      shotIndex: 1,
    });
    await uploadAsset(owner, getDemoPath('oven.mp4'), {
      shootId,
      role: 'broll',
      shotIndex: 2,
    });
  }
  if (hasLogo) {
    await addDemoLogo(owner);
  }
  return owner.callApi('GET', `/shoots/${shootId}`);
};

module.exports = {
  DEMO,
  addDemoLogo,
  createPlannedShoot,
  createShootWithFootage,
  getDemoPath,
  uploadAsset,
};
