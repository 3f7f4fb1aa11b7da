export const isAssetInUse = asset => asset.isKept && !asset.isArchived;

/** Counts the assets that will join the video once they are uploaded and processed. */
export const countPendingAssets = ({assets}) =>
  assets.filter(
    asset =>
      isAssetInUse(asset) && !asset.isUsable && asset.status !== 'failed',
  ).length;

export const countSpeechlessAssets = ({assets}) =>
  assets.filter(asset => asset.isUsable && asset.speechState === 'no_speech')
    .length;

/** Lists the main videos that the server has transcribed, and this copy of `transcript` lacks. */
export const listUntranscribedAssets = ({assets}, transcript) =>
  transcript
    ? assets.filter(
        ({id, isUsable, speechState}) =>
          isUsable && speechState && !transcript.assetIds.includes(id),
      )
    : [];

/** Marks the videos that `transcript` lacks as pending, so that no export omits them without a warning. */
export const reconcileShoot = (shoot, transcript) => {
  const untranscribedAssets = listUntranscribedAssets(shoot, transcript);
  if (untranscribedAssets.length === 0) {
    return shoot;
  }
  return {
    ...shoot,
    assets: shoot.assets.map(asset =>
      untranscribedAssets.includes(asset) ? {...asset, isUsable: false} : asset,
    ),
  };
};
