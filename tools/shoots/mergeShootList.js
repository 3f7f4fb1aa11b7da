import {mergeShoot} from './mergeShoot';
import {createDraftShoot, createListedShoot} from './shootModel';

// The server filters its own shoots. These apply to shoots that only the phone knows.
export const SHOOT_FILTERS = {
  all: () => true,
  in_progress: shoot => shoot.status !== 'ready',
  ready: shoot => shoot.status === 'ready',
  to_record: shoot =>
    !shoot.isRecap && ['empty', 'planned', 'recording'].includes(shoot.status),
};

/** Returns the list `items` with this phone's change `records` and `uploads` applied, newest first. */
export const mergeShootList = ({
  items,
  filter,
  records,
  uploads,
  getCachedShoot,
}) => {
  const shootsById = new Map(items.map(item => [item.id, item]));
  const changedIds = new Set([
    ...records.map(record => record.id),
    ...uploads.map(upload => upload.request.shootId),
  ]);
  for (const shootId of changedIds) {
    const item = shootsById.get(shootId);
    const record = records.find(({id}) => id === shootId);
    const shootUploads = uploads.filter(
      upload => upload.request.shootId === shootId,
    );
    const cachedShoot = {
      updatedAt: shootUploads[0]?.createdAt,
      ...(getCachedShoot(shootId) ??
        (item ? createListedShoot(item) : createDraftShoot(shootId))),
    };
    // While a record exists, the cached shoot holds sent changes that the item may lack.
    const shoot = mergeShoot(
      record
        ? {...cachedShoot, updatedAt: record.updatedAt}
        : {...cachedShoot, ...item},
      record?.operations ?? [],
      shootUploads,
    );
    if (record?.isDeleted) {
      shootsById.delete(shootId);
    } else if (item || SHOOT_FILTERS[filter](shoot)) {
      shootsById.set(shootId, shoot);
    }
  }
  return [...shootsById.values()].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
};
