import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {colors, radii, scaleSize, spacing} from '../../../constants/theme';
import {getThumbnailSource} from '../../../tools/editing/imageSources';
import {formatPercent} from '../../../tools/editing/labels';
import {formatDuration} from '../../../tools/format';
import {isPhoto} from '../../../tools/timeline/frames';
import {useToast} from '../../../tools/ToastContext';
import {useUploads} from '../../../tools/uploads/UploadsContext';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';

export const TILE_SIZE = scaleSize(60);

const getPendingText = ({status, progress}) => {
  if (status === 'uploading') {
    return formatPercent(progress);
  }
  return status === 'queued' ? 'Queued' : 'Preparing';
};

const FailedClip = ({asset}) => {
  const {showToast} = useToast();
  const {retryAsset} = useUploads();
  const retryAction = {
    title: 'Retry',
    onPress: () => retryAsset(asset.shootId, asset.id),
  };
  return (
    <Touchable
      label={`${asset.fileName} failed`}
      onPress={() => showToast(asset.error, retryAction)}
      style={styles.tile}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="caption" color="danger">
        Failed
      </AppText>
    </Touchable>
  );
};

const TrayClip = ({asset, dragGesture, onPress}) => {
  if (asset.status === 'failed') {
    return <FailedClip asset={asset} />;
  }
  if (!asset.isUsable) {
    return (
      <View accessible style={styles.tile}>
        <Icon name="cloud-upload-outline" size={18} color="accentText" />
        <AppText
          variant="caption"
          color="textSecondary"
          isTabular
          numberOfLines={1}>
          {getPendingText(asset)}
        </AppText>
      </View>
    );
  }
  return (
    <GestureDetector gesture={dragGesture}>
      <Touchable
        label={`Add ${asset.fileName} at the playhead`}
        onPress={onPress}
        style={styles.tile}>
        <Image
          accessibilityLabel=""
          source={getThumbnailSource(asset)}
          style={[StyleSheet.absoluteFill, styles.picture]}
        />
        {!isPhoto(asset) && (
          <AppText variant="caption" isTabular style={styles.duration}>
            {formatDuration(asset.durationMs)}
          </AppText>
        )}
      </Touchable>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  picture: {pointerEvents: 'none'},
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
});

export const tileStyle = styles.tile;

export default TrayClip;
