import {
  countPendingAssets,
  reconcileShoot,
} from '../../tools/editing/footageStatus';
import {createAsset} from '../support/timelineFixtures';

const TAKE = createAsset('take', {speechState: 'found'});
const BROLL = createAsset('broll', {role: 'broll', speechState: null});

test('a take that the transcript lacks is pending', () => {
  const shoot = reconcileShoot({assets: [TAKE, BROLL]}, {assetIds: []});

  expect(countPendingAssets(shoot)).toBe(1);
});

test('a shoot that matches its transcript keeps its identity', () => {
  const shoot = {assets: [TAKE, BROLL]};

  expect(reconcileShoot(shoot, {assetIds: ['take']})).toBe(shoot);
});
