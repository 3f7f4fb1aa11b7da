import {getVideoUri} from '../../tools/shoots/shootModel';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';

const FailedAssetSheet = ({
  asset,
  name,
  onRetry,
  onWatch,
  onRemove,
  onClose,
}) => {
  const isPlayableTake = asset.kind === 'take' && Boolean(getVideoUri(asset));
  return (
    <Sheet title={name} onClose={onClose}>
      <Notice message={asset.error} />
      {asset.isRetryable && (
        <Button title="Retry" icon="refresh" onPress={onRetry} />
      )}
      {isPlayableTake && (
        <Button
          title="Watch take"
          icon="play-outline"
          variant="secondary"
          onPress={onWatch}
        />
      )}
      <Button title="Remove" variant="danger" onPress={onRemove} />
    </Sheet>
  );
};

export default FailedAssetSheet;
