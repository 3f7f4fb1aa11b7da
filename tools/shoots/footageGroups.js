/** Returns the shoot's assets as the plan shows them: a list of {title, assets, importOptions}. */
export const listFootageGroups = shoot => {
  const assets = shoot.assets.filter(asset => !asset.isArchived);
  if (shoot.isRecap) {
    return [{title: 'Photos', assets, importOptions: {}}];
  }
  const createRoleGroup = (title, importOptions) => ({
    title,
    importOptions,
    assets: assets.filter(asset => asset.role === importOptions.role),
  });
  return [
    createRoleGroup('Main footage', {role: 'main', mediaTypes: ['videos']}),
    createRoleGroup('B-roll', {role: 'broll'}),
    {
      title: 'Archived takes',
      assets: shoot.assets.filter(asset => asset.isArchived),
    },
  ];
};

/** Returns the `assetOrder` that moves `asset` by `step` within its group, or null at the group's edge. */
export const getMovedAssetOrder = (shoot, asset, step) => {
  const {assets} = listFootageGroups(shoot).find(group =>
    group.assets.includes(asset),
  );
  const adjacentAsset = assets[assets.indexOf(asset) + step];
  if (!adjacentAsset) {
    return null;
  }
  const swappedIds = {
    [asset.id]: adjacentAsset.id,
    [adjacentAsset.id]: asset.id,
  };
  return shoot.assets.map(({id}) => swappedIds[id] ?? id);
};
