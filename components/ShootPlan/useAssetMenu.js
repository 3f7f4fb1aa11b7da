import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getErrorMessage} from '../../tools/api/errors';
import {getMovedAssetOrder} from '../../tools/shoots/footageGroups';
import {getAssetName} from '../../tools/shoots/labels';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import {getVideoUri, isUnreviewedTake} from '../../tools/shoots/shootModel';
import {useToast} from '../../tools/ToastContext';
import {useUploads} from '../../tools/uploads/UploadsContext';
import ConfirmSheet from '../common/ConfirmSheet';
import MenuSheet from '../common/MenuSheet';
import Sheet from '../common/Sheet';
import AssetPlayer from './AssetPlayer';
import FailedAssetSheet from './FailedAssetSheet';

/** Handles a press on a footage tile. Render `assetSheet`. */
export const useAssetMenu = shoot => {
  const navigation = useNavigation();
  const uploads = useUploads();
  const {updateShoot} = useShootChanges();
  const {showToast} = useToast();
  // {assetId, isRemoving, isPlaying}, or null while no sheet is open.
  const [selection, setSelection] = useState(null);
  const selectedAsset = shoot.assets.find(({id}) => id === selection?.assetId);

  const closeSheet = () => setSelection(null);
  const confirmRemoval = asset =>
    setSelection({assetId: asset.id, isRemoving: true});
  const playClip = asset => setSelection({assetId: asset.id, isPlaying: true});
  const reviewTake = asset => {
    closeSheet();
    navigation.navigate('TakeReview', {shootId: shoot.id, assetId: asset.id});
  };
  const retryAsset = asset => {
    closeSheet();
    uploads
      .retryAsset(shoot.id, asset.id)
      .catch(error => showToast(getErrorMessage(error)));
  };
  const openAsset = asset =>
    isUnreviewedTake(asset) && asset.status !== 'failed'
      ? reviewTake(asset)
      : setSelection({assetId: asset.id});

  const createWatchItem = asset =>
    getVideoUri(asset) && {
      icon: 'play-outline',
      ...(asset.kind === 'take'
        ? {title: 'Watch take', onPress: () => reviewTake(asset)}
        : {title: 'Watch clip', onPress: () => playClip(asset)}),
    };

  const listItems = asset => {
    const createUpdateItem = (title, icon, changes) => ({
      title,
      icon,
      onPress: () => uploads.updateAsset(shoot.id, asset.id, changes),
    });
    const createMoveItem = (title, icon, step) => {
      const assetOrder = getMovedAssetOrder(shoot, asset, step);
      return (
        assetOrder && {
          title,
          icon,
          onPress: () => updateShoot(shoot.id, {assetOrder}),
        }
      );
    };
    const isTake = asset.kind === 'take';
    const roleItem =
      asset.role === 'main'
        ? createUpdateItem('Use as b-roll', 'layers-outline', {
            role: 'broll',
            shotIndex: null,
          })
        : createUpdateItem('Use as main footage', 'person-outline', {
            role: 'main',
            shotIndex: null,
          });
    const changeItems = asset.isArchived
      ? [
          createUpdateItem('Restore take', 'arrow-undo-outline', {
            isArchived: false,
            isKept: true,
          }),
        ]
      : [
          asset.kind !== 'photo' && roleItem,
          createMoveItem('Move earlier', 'arrow-back-outline', -1),
          createMoveItem('Move later', 'arrow-forward-outline', 1),
          isTake &&
            createUpdateItem('Archive take', 'archive-outline', {
              isArchived: true,
            }),
        ];
    return [
      createWatchItem(asset),
      ...changeItems,
      {
        title: 'Remove',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(asset),
      },
    ];
  };

  const renderSheet = asset => {
    const name = getAssetName(shoot, asset);
    if (selection.isRemoving) {
      return (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message={
            asset.kind === 'take'
              ? 'This take will be deleted for good.'
              : 'It leaves this shoot. The original stays in your library.'
          }
          confirmTitle="Remove from shoot"
          onConfirm={() => uploads.removeAsset(shoot.id, asset.id)}
          onClose={closeSheet}
        />
      );
    }
    if (selection.isPlaying) {
      return (
        <Sheet title={name} onClose={closeSheet}>
          <AssetPlayer asset={asset} />
        </Sheet>
      );
    }
    if (asset.status === 'failed') {
      return (
        <FailedAssetSheet
          asset={asset}
          name={name}
          onRetry={() => retryAsset(asset)}
          onWatch={() => reviewTake(asset)}
          onRemove={() => confirmRemoval(asset)}
          onClose={closeSheet}
        />
      );
    }
    return (
      <MenuSheet title={name} items={listItems(asset)} onClose={closeSheet} />
    );
  };

  return {
    openAsset,
    retryAsset,
    assetSheet: selectedAsset && renderSheet(selectedAsset),
  };
};
