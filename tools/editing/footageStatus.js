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
