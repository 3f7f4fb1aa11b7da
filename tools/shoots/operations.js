import {createAsset, deleteAsset, patchAsset} from '../api/assets';
import {deleteShoot, putShoot} from '../api/shoots';
import {createPendingAsset} from './shootModel';

const sortAssets = (assets, assetOrder) => [
  ...assetOrder.flatMap(id => assets.filter(asset => asset.id === id)),
  ...assets.filter(asset => !assetOrder.includes(asset.id)),
];

// An operation is {type, assetId?, body?}. Both functions of a type are idempotent.
const OPERATION_TYPES = {
  updateShoot: {
    send: (api, shootId, {body}) => putShoot(api, shootId, body),
    apply: (shoot, {body: {assetOrder, ...fields}}) => ({
      ...shoot,
      ...fields,
      assets: assetOrder ? sortAssets(shoot.assets, assetOrder) : shoot.assets,
    }),
  },
  deleteShoot: {
    send: (api, shootId) => deleteShoot(api, shootId),
    apply: shoot => shoot,
  },
  createAsset: {
    send: (api, shootId, {body}) => createAsset(api, body),
    apply: (shoot, {body}) =>
      shoot.assets.some(asset => asset.id === body.id)
        ? shoot
        : {...shoot, assets: [...shoot.assets, createPendingAsset(body)]},
  },
  updateAsset: {
    send: (api, shootId, {assetId, body}) => patchAsset(api, assetId, body),
    apply: (shoot, {assetId, body}) => ({
      ...shoot,
      assets: shoot.assets.map(asset =>
        asset.id === assetId ? {...asset, ...body} : asset,
      ),
    }),
  },
  deleteAsset: {
    send: (api, shootId, {assetId}) => deleteAsset(api, assetId),
    apply: (shoot, {assetId}) => ({
      ...shoot,
      assets: shoot.assets.filter(asset => asset.id !== assetId),
    }),
  },
};

export const sendOperation = (api, shootId, operation) =>
  OPERATION_TYPES[operation.type].send(api, shootId, operation);

/** Returns `shoot` as it will be once the server has accepted `operation`. */
export const applyOperation = (shoot, operation) =>
  OPERATION_TYPES[operation.type].apply(shoot, operation);

export const isShootDeletion = operation => operation.type === 'deleteShoot';

/** Consecutive changes to one record become one operation. */
export const insertOperation = (operations, operation) => {
  if (isShootDeletion(operation)) {
    // The others stay queued behind it, in case the server refuses the deletion.
    return [operation, ...operations];
  }
  const last = operations.at(-1);
  if (last?.type === operation.type && last.assetId === operation.assetId) {
    const body = {...last.body, ...operation.body};
    return [...operations.slice(0, -1), {...operation, body}];
  }
  return [...operations, operation];
};
